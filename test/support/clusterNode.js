import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';

const SPOTS = [
  '\x1b[1;32mDX de G4ABC:      7048.5  JA0ZZC       FT4 <script>alert(1)</script>  1200Z\x1b[0m',
  'DX de K1ABC-#:   14074.0  DL1ZZA       FT8 -12dB schöne Grüße         1200Z FN42',
];

/** A telnet node that offers an option, asks for a login and then sends the spots. */
export async function startNode(t) {
  const node = { lines: [], sockets: new Set() };
  const server = createServer(socket => {
    node.sockets.add(socket.on('error', () => {}).on('close', () => node.sockets.delete(socket)));
    socket.write(Buffer.from('\xff\xfb\x01Welcome\r\nlogin: ', 'latin1'));
    createInterface({ input: socket.setEncoding('latin1') })
      .on('error', () => {})
      .on('line', line => {
        node.lines.push(line);
        socket.write(line.startsWith('sh/dx') ? `\r\n${SPOTS.join('\x07\r\n')}\r\n` : 'K1ABC de NODE 1200Z dxspider >');
      });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => {
    node.sockets.forEach(socket => socket.destroy());
    server.close();
  });
  return Object.assign(node, { port: server.address().port });
}
