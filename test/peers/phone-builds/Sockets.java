package com.asterinet.react.tcpsocket;

import com.facebook.react.bridge.*;
import com.tradle.react.UdpSocketClient;
import com.tradle.react.UdpSockets;
import java.net.*;
import java.util.*;
import java.util.concurrent.*;

/** Runs the check that is named against the two libraries' Java, on loopback, and prints what it saw. */
public class Sockets {
  static final InetAddress LOOPBACK = InetAddress.getLoopbackAddress();
  static final BlockingQueue<Map<String, Object>> events = new LinkedBlockingQueue<>();
  static final ReactApplicationContext context = new ReactApplicationContext((name, body) -> {
    ((WritableMap) body).putString("event", name);
    events.add((WritableMap) body);
  });
  static final UdpSockets udp = new UdpSockets(context);

  public static void main(String[] args) throws Exception {
    System.out.print(Sockets.class.getDeclaredMethod(args[0]).invoke(null));
    System.exit(0);
  }

  static <T> T next(BlockingQueue<T> queue) throws InterruptedException {
    return Objects.requireNonNull(queue.poll(20, TimeUnit.SECONDS), "Nothing came");
  }

  static TcpSocketClient connect(ServerSocket server) throws Exception {
    TcpSocketClient client = new TcpSocketClient(new TcpEventListener(context), 1, null);
    client.connect(null, "127.0.0.1", server.getLocalPort(), new WritableMap(), null, null);
    return client;
  }

  static Object tcpReset() throws Exception {
    ServerSocket server = new ServerSocket(0, 1, LOOPBACK);
    connect(server);
    Socket peer = server.accept();
    peer.setSoLinger(true, 0);
    peer.close();
    return next(events).get("error");
  }

  static Object tcpThreadsLeft() throws Exception {
    int before = Thread.activeCount();
    TcpSocketClient client = connect(new ServerSocket(0, 1, LOOPBACK));
    client.write(0, new byte[1]);
    next(events);
    client.destroy();
    for (int i = 0; i < 200 && Thread.activeCount() > before; i++) Thread.sleep(100);
    java.lang.ref.Reference.reachabilityFence(client); // As the module keeps it.
    return Thread.activeCount() - before;
  }

  static Object tcpRouting() throws Exception {
    List<String> asked = new ArrayList<>();
    TcpSocketClient.router = (socket, to) -> asked.add(to.getHostAddress() + " connected=" + socket.isConnected());
    connect(new ServerSocket(0, 1, LOOPBACK));
    return asked;
  }

  static void bind(int id) {
    udp.createSocket(id, null);
    udp.bind(id, 0, "127.0.0.1", null, result -> {});
  }

  /** The host names are in a pipe that nobody writes to, so the two look-ups never end. */
  static Object udpInOrderDuringLookUps() throws Exception {
    for (int id = 1; id <= 3; id++) bind(id);
    for (int id = 1; id <= 2; id++) udp.send(id, "AA==", 9, "slow" + id + ".invalid", result -> {});
    DatagramSocket echo = new DatagramSocket(0, LOOPBACK);
    echo.setSoTimeout(20_000);
    for (int i = 0; i < 100; i++) {
      udp.send(3, Base64.getEncoder().encodeToString(new byte[] {(byte) i}), echo.getLocalPort(), "127.0.0.1", result -> {});
    }
    DatagramPacket packet = new DatagramPacket(new byte[1], 1);
    for (int i = 0; i < 100; i++) {
      echo.receive(packet);
      echo.send(packet);
    }
    int inOrder = 0;
    for (int i = 0; i < 100; i++) if (Base64.getDecoder().decode((String) next(events).get("data"))[0] == i) inOrder++;
    return inOrder;
  }

  static Object udpRouting() throws Exception {
    BlockingQueue<String> steps = new LinkedBlockingQueue<>();
    UdpSocketClient.router = (socket, to) -> steps.add("route");
    bind(1);
    DatagramSocket peer = new DatagramSocket(0, LOOPBACK);
    String tooLong = "A".repeat(100_000);
    for (String data : List.of("AA==", "AA==", tooLong, "AA==")) {
      udp.send(1, data, peer.getLocalPort(), "127.0.0.1", result -> steps.add(result.length == 0 ? "sent" : "failed"));
    }
    List<String> seen = new ArrayList<>();
    while (seen.size() < 6) seen.add(next(steps));
    return seen;
  }
}
