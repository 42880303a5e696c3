import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { createServer, request } from "node:http";
import { tmpdir } from "node:os";
import { OAuth2Server } from "oauth2-mock-server";

async function startRclone(folder) {
  const rclone = spawn("rclone", ["serve", "webdav", folder, "--addr", "127.0.0.1:0", "--config", "/dev/null"]);
  const url = await new Promise((resolve, reject) => {
    rclone.on("error", reject).on("exit", () => reject(new Error("rclone stopped before it served.")));
    rclone.stderr.on("data", (line) => {
      const [address] = /http:\/\/127\.0\.0\.1:\d+/.exec(line) ?? [];
      if (address) resolve(address);
    });
  });
  return { url, stop: () => rclone.kill() };
}

/** rclone's WebDAV server and an OAuth 2 server, on loopback. The proxy between checks tokens and injects faults. */
export async function startServers() {
  const folder = mkdtempSync(`${tmpdir()}/drive-`);
  const rclone = await startRclone(folder);
  const oauth = new OAuth2Server();
  await oauth.issuer.keys.generate("ES256");
  await oauth.start(0, "127.0.0.1");

  const state = { validTokens: new Set(), grants: [], fault: null };
  oauth.service.on("beforeResponse", ({ body }, { body: grant }) => {
    state.validTokens.add(`Bearer ${body.access_token}`);
    state.grants.push(grant);
  });

  const proxy = createServer((incoming, reply) => {
    const { method, headers } = incoming;
    const fault = state.fault?.method === method ? state.fault : {};
    const status = state.validTokens.has(headers.authorization) ? fault.status : 401;
    if (status) return incoming.resume().on("end", () => reply.writeHead(status).end());

    const onward = request(rclone.url + incoming.url, { method, headers }, (answer) => {
      reply.writeHead(answer.statusCode, answer.headers);
      if (fault.drop) answer.once("data", (part) => reply.write(part.subarray(0, 20), () => reply.destroy()));
      else answer.pipe(reply);
    }).on("error", () => reply.destroy());
    if (!fault.drop || method !== "PUT") return incoming.pipe(onward);
    incoming.once("data", (part) => onward.write(part.subarray(0, 20), () => onward.destroy()));
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");

  const issuer = `http://127.0.0.1:${oauth.address().port}`;
  return Object.assign(state, {
    folder,
    oauth,
    config: {
      folderUrl: `http://127.0.0.1:${proxy.address().port}/calls`,
      authorizationEndpoint: `${issuer}/authorize`,
      tokenEndpoint: `${issuer}/token`,
      clientId: "call-manager",
    },
    async stop() {
      proxy.close().closeAllConnections();
      rclone.stop();
      await oauth.stop();
      rmSync(folder, { recursive: true, force: true });
    },
  });
}
