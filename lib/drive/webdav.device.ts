import type { fetch as expoFetch } from "expo/fetch";

import { untilAborted } from "@/lib/abort";
import { joinBytes } from "@/lib/backup/bytes";
import { checkBackupSize, type Bytes } from "@/lib/backup/types";
import { Refusal } from "@/lib/failure";

import type { TokenSource } from "./account.device";
import { BACKUP_NAME, DriveFault, type DriveService } from "./types";

const STATUS = { unauthorised: 401, notFound: 404, conflict: 409, tooLarge: 413, full: 507 };
const REPLY_TIMEOUT_MS = 30_000;
const TRANSFER_TIMEOUT_MS = 5 * 60_000;

type Reply = Awaited<ReturnType<typeof expoFetch>>;
type Send = (
  method: string,
  name: string,
  extra?: { body?: Bytes; headers?: Record<string, string> },
) => Promise<Reply>;

interface WebDavOptions {
  fetch: typeof expoFetch;
  /** Ends with a slash. */
  folderUrl: string;
  tokens: TokenSource;
  newId: () => string;
}

function expectSuccess({ status }: Reply): void {
  // A MOVE that answers 207 has failed in part.
  if (status >= 200 && status <= 204) return;
  throw new DriveFault(status === STATUS.full || status === STATUS.tooLarge ? "full" : "refused");
}

/** Stops at the size limit, whatever length the drive declared. */
async function readBody({ body }: Reply): Promise<Bytes> {
  const reader = body?.getReader();
  const parts: Uint8Array[] = [];
  let size = 0;
  for (let part = await reader?.read(); part?.value; part = await reader?.read()) {
    size += part.value.length;
    checkBackupSize(size);
    parts.push(part.value);
  }
  return joinBytes(parts);
}

export function createWebDavDrive({ fetch, folderUrl, tokens, newId }: WebDavOptions): DriveService {
  /** Runs requests under one time limit. Whatever goes wrong on the wire counts as unreachable. */
  async function exchange<Result>(
    timeoutMs: number,
    stop: AbortSignal | undefined,
    talk: (send: Send) => Promise<Result>,
  ) {
    const controller = new AbortController();
    const abort = () => controller.abort();
    const timer = setTimeout(abort, timeoutMs);
    stop?.addEventListener("abort", abort);
    if (stop?.aborted) abort();

    const sendOnce: Send = async (method, name, { body, headers } = {}) =>
      fetch(folderUrl + name, {
        method,
        body,
        headers: { ...headers, Authorization: `Bearer ${await tokens.accessToken()}`, "Cache-Control": "no-store" },
        credentials: "omit",
        // A redirect could carry the token or the file to a host that the user never chose.
        redirect: "manual",
        signal: controller.signal,
      });
    const send: Send = async (...request) => {
      const reply = await sendOnce(...request);
      if (reply.status !== STATUS.unauthorised) return reply;
      await tokens.renew();
      return sendOnce(...request);
    };

    try {
      return await untilAborted(talk(send), controller.signal, new DriveFault("unreachable"));
    } catch (error) {
      abort();
      throw error instanceof Refusal ? error : new DriveFault("unreachable");
    } finally {
      clearTimeout(timer);
      stop?.removeEventListener("abort", abort);
    }
  }

  async function move(send: Send, from: string, to: string): Promise<void> {
    expectSuccess(await send("MOVE", from, { headers: { Destination: folderUrl + to, Overwrite: "T" } }));
  }

  async function put(send: Send, name: string, body: Bytes): Promise<void> {
    const request = () => send("PUT", name, { body, headers: { "Content-Type": "application/octet-stream" } });
    const reply = await request();
    if (reply.status !== STATUS.conflict && reply.status !== STATUS.notFound) return expectSuccess(reply);
    expectSuccess(await send("MKCOL", ""));
    expectSuccess(await request());
  }

  async function find(send: Send, method: "GET" | "HEAD"): Promise<Reply | null> {
    const reply = await send(method, BACKUP_NAME);
    if (reply.status === STATUS.notFound) return null;
    expectSuccess(reply);
    return reply;
  }

  return {
    async upload(bytes, signal) {
      const temporary = `${BACKUP_NAME}.${newId()}.upload`;
      try {
        await exchange(TRANSFER_TIMEOUT_MS, signal, async (send) => {
          await put(send, temporary, bytes);
          await move(send, temporary, BACKUP_NAME);
        });
      } catch (error) {
        // Without the signal, or a stopped upload would leave its temporary file on the drive for good.
        await exchange(REPLY_TIMEOUT_MS, undefined, (send) => send("DELETE", temporary)).catch(() => {});
        throw error;
      }
    },
    download: (signal) =>
      exchange(TRANSFER_TIMEOUT_MS, signal, async (send) => {
        const reply = await find(send, "GET");
        return reply && readBody(reply);
      }),
    lastModified: (signal) =>
      exchange(REPLY_TIMEOUT_MS, signal, async (send) => {
        const reply = await find(send, "HEAD");
        return reply && new Date(Date.parse(reply.headers.get("Last-Modified") ?? "") || 0);
      }),
    setAside: (name, signal) => exchange(REPLY_TIMEOUT_MS, signal, (send) => move(send, BACKUP_NAME, name)),
  };
}
