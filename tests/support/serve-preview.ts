import { spawn } from "node:child_process";
import { once } from "node:events";

/** Serves `dist/` on loopback, and resolves with the server's process once it is listening. */
export async function servePreview(port) {
  const sirv = ["node_modules/sirv-cli/bin.js", "dist", "--single", "--host", "127.0.0.1", "--port", port];
  const server = spawn(process.execPath, sirv, { stdio: ["ignore", "pipe", "inherit"] });
  await once(server.stdout, "data");
  return server;
}
