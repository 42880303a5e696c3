const LOOPBACK = ["localhost", "127.0.0.1", "[::1]"];

/** What is sent over plain HTTP can be read on the way, unless it never leaves the phone. */
export function isPrivateChannel(address: string): boolean {
  const { protocol, hostname } = new URL(address);
  return protocol === "https:" || (protocol === "http:" && LOOPBACK.includes(hostname));
}
