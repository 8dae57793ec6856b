const SECONDS_1900_TO_1970 = 2208988800;

/** What a stratum 2 server that takes no time answers at `utcMs`, a whole number. */
export function ntpReply(request, utcMs) {
  const reply = new Uint8Array(48);
  reply.set([0x24, 2]);
  reply.set(request.subarray(40), 24);
  const stamp = (BigInt(utcMs + 1000 * SECONDS_1900_TO_1970) << 32n) / 1000n;
  for (const at of [32, 40]) new DataView(reply.buffer).setBigUint64(at, stamp);
  return reply;
}
