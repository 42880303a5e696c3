import { deflateSync, inflateSync, strFromU8, strToU8 } from "fflate";
import { z } from "zod/v3";

import { joinBytes, readUint32, uint32 } from "./bytes";
import { toRow } from "./pages";
import { COPIED_TABLES, type CopiedTable } from "./tables";
import { BackupFault, type Bytes, type Row } from "./types";

const FRAME_HEADER_BYTES = 8;
/** Far above any page that the app writes. It bounds what a small file can unpack to at once. */
const MAX_PAGE_BYTES = 4 * 1024 * 1024;

const manifestSchema = z.object({
  createdAt: z.number(),
  tables: z.array(z.object({ name: z.string(), columns: z.array(z.string()), rows: z.number(), pages: z.number() })),
});

export type Manifest = z.infer<typeof manifestSchema>;

export interface Backup {
  manifest: Manifest;
  /** Unpacks one page at a time. `done` runs from 0 to 1. */
  pages(): Generator<{ table: CopiedTable; rows: Row[]; done: number }>;
}

export function packFrame(json: string): Bytes {
  const plain = strToU8(json);
  // Deflating is most of an export's time. Level 3 would take a fifth longer to save a twelfth of the size.
  const packed = deflateSync(plain, { level: 1 });
  return joinBytes([uint32(packed.length), uint32(plain.length), packed]);
}

export const packBody = (manifest: Manifest, frames: Bytes[]) =>
  joinBytes([packFrame(JSON.stringify(manifest)), ...frames]);

function unpackFrame<Content>(body: Bytes, offset: number, read: (json: unknown) => Content) {
  try {
    const start = offset + FRAME_HEADER_BYTES;
    const end = start + readUint32(body, offset);
    const out = new Uint8Array(Math.min(readUint32(body, offset + 4), MAX_PAGE_BYTES));
    return { content: read(JSON.parse(strFromU8(inflateSync(body.subarray(start, end), { out })))), end };
  } catch {
    throw new BackupFault("damaged");
  }
}

/** Syncing a file with a table or column that this version lacks would drop it from the drive's copy. */
function knownTable({ name, columns }: Manifest["tables"][number]): CopiedTable {
  const table = COPIED_TABLES.find((known) => known.name === name);
  if (!table || columns.some((column) => !table.columns.includes(column))) throw new BackupFault("newer");
  return table;
}

export function unpackBody(body: Bytes): Backup {
  const { content: manifest, end: firstPageAt } = unpackFrame(body, 0, (json) => manifestSchema.parse(json));
  const parts = manifest.tables.map((listed) => ({ ...listed, table: knownTable(listed) }));
  return {
    manifest,
    *pages() {
      let offset = firstPageAt;
      for (const { table, columns, pages } of parts) {
        const readRows = (json: unknown) =>
          (json as Row[string][][]).map((values) => table.portable(toRow(columns, values, table.defaults)));
        for (let page = 0; page < pages; page++) {
          const { content: rows, end } = unpackFrame(body, offset, readRows);
          offset = end;
          yield { table, rows, done: end / body.length };
        }
      }
    },
  };
}
