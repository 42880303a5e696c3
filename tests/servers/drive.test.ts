import { readdirSync, readFileSync } from "node:fs";
import { AuthRequest } from "expo-auth-session/build/AuthRequest";
import { TokenError } from "expo-auth-session/build/Errors";
import { exchangeCodeAsync, refreshAsync } from "expo-auth-session/build/TokenRequest";
import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { createDriveAccount } from "@/lib/drive/account.device";
import { readDriveConfig } from "@/lib/drive/config";
import { createWebDavDrive } from "@/lib/drive/webdav.device";

import { syncingPhone } from "../support/sync";
import { startServers } from "./servers";

vi.mock("react-native", () => ({ Platform: { select: (choices) => choices.default } }));
vi.mock("expo-modules-core", () => ({
  CodedError: class extends Error {
    constructor(code, message) {
      super(message);
      this.code = code;
    }
  },
}));
vi.mock("expo-crypto", () => ({
  CryptoDigestAlgorithm: { SHA256: "SHA-256" },
  CryptoEncoding: { BASE64: "base64" },
  getRandomValues: (bytes) => crypto.getRandomValues(bytes),
  digestStringAsync: async (algorithm, text, { encoding }) =>
    Buffer.from(await crypto.subtle.digest(algorithm, Buffer.from(text))).toString(encoding),
}));
vi.mock("expo-web-browser", () => ({
  async openAuthSessionAsync(url) {
    return { type: "success", url: (await fetch(url, { redirect: "manual" })).headers.get("location") };
  },
}));

let servers;
beforeEach(async () => void (servers = await startServers()));
afterEach(() => servers.stop());

const storedCopy = () => readFileSync(`${servers.folder}/calls/call-manager.backup`);

async function signedInPhone(send = fetch) {
  const phone = await syncingPhone();
  const config = readDriveConfig(servers.config);
  const auth = { AuthRequest, TokenError, exchangeCodeAsync, refreshAsync };
  const account = createDriveAccount({
    auth,
    config,
    secrets: phone.secrets,
    redirectUri: "callmanager://settings/sync",
  });
  phone.drive = createWebDavDrive({ fetch: send, folderUrl: config.folderUrl, tokens: account, newId: phone.newId });
  await phone.engine.signIn(account);
  return Object.assign(phone, { account });
}

async function pairedPhones() {
  const [one, two] = [await signedInPhone(), await signedInPhone()];
  for (const id of ["a", "b", "c", "d"]) await one.write(id, `first ${id}`, 10);
  await one.engine.sync();
  await two.engine.restore(await two.engine.open(await two.engine.find("drive"), await one.engine.recoveryCode()));
  return { one, two };
}

test("a second phone signs in with PKCE and restores the first one's notes", async () => {
  const { one, two } = await pairedPhones();
  expect(servers.grants[0]).toMatchObject({ grant_type: "authorization_code", code_verifier: expect.any(String) });
  expect(await two.texts()).toEqual(await one.texts());
  expect(await two.texts()).toHaveLength(4);
});

test("edits and deletions on both phones merge, and the newer wins", async () => {
  const { one, two } = await pairedPhones();
  await Promise.all([
    one.write("a", "older a", 20),
    one.remove("b", 20),
    one.write("c", "edited c", 20),
    one.remove("d", 20),
  ]);
  await Promise.all([
    two.write("a", "newer a", 30),
    two.remove("c", 30),
    two.write("d", "revived d", 30),
    two.write("e", "new e", 30),
  ]);
  for (const phone of [one, two, one]) await phone.engine.sync();
  for (const phone of [one, two]) expect(await phone.texts()).toEqual(["new e", "newer a", "revived d"]);
});

test("an expired token is renewed, and a revoked one asks for a new sign-in", async () => {
  const phone = await signedInPhone();
  servers.validTokens.clear();
  await phone.engine.sync();
  expect(servers.grants.map((grant) => grant.grant_type)).toEqual(["authorization_code", "refresh_token"]);

  servers.validTokens.clear();
  servers.oauth.service.once("beforeResponse", (reply) =>
    Object.assign(reply, { statusCode: 400, body: { error: "invalid_grant" } }),
  );
  await expect(phone.engine.sync()).rejects.toThrow("Sign in");
  expect(await phone.account.isSignedIn()).toBe(false);
});

test.each([
  [{ method: "PUT", status: 507 }, "is full"],
  [{ method: "GET", status: 403 }, "refused"],
  [{ method: "MOVE", status: 500 }, "refused"],
  [{ method: "PUT", drop: true }, "could not be reached"],
  [{ method: "GET", drop: true }, "could not be reached"],
])("%o leaves the last good copy and this phone as they were", async (fault, message) => {
  const { one, two } = await pairedPhones();
  await one.write("e", "new e", 20);
  await one.engine.sync();
  const state = async () => [storedCopy(), await two.texts(), two.settings.get()];
  const before = await state();

  servers.fault = fault;
  await expect(two.engine.sync()).rejects.toThrow(message);
  expect(await state()).toEqual(before);

  servers.fault = null;
  await two.engine.sync();
  expect(await two.texts()).toContain("new e");
});

test("a sync that is stopped during its upload leaves no file on the drive", async () => {
  const phone = await signedInPhone(async (url, request) => {
    const reply = await fetch(url, request);
    if (request.method === "PUT" && reply.ok) await phone.engine.stop();
    return reply;
  });
  await expect(phone.engine.sync()).rejects.toThrow("Stopped");
  await expect.poll(() => readdirSync(`${servers.folder}/calls`), { timeout: 10_000 }).toEqual([]);
});

test("a drive that is half set, or not on HTTPS, is refused", () => {
  expect(readDriveConfig({ clientId: "" })).toBeNull();
  expect(() => readDriveConfig({ clientId: "only" })).toThrow("folderUrl");
  expect(() => readDriveConfig({ ...servers.config, tokenEndpoint: "ftp://127.0.0.1/token" })).toThrow("tokenEndpoint");
});
