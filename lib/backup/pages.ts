import type { CopiedTable } from "./tables";
import type { Row } from "./types";

/** Small enough that one page is compressed or parsed well within a frame or two. */
const PAGE_CHARACTERS = 32_000;

const toValues = ({ columns }: CopiedTable, row: Row) => columns.map((column) => row[column] ?? null);

export function toRow(columns: string[], values: Row[string][], defaults: Row = {}): Row {
  const row = { ...defaults };
  columns.forEach((column, index) => (row[column] = values[index] ?? null));
  return row;
}

/** Cuts rows into pages, each a JSON array of arrays. */
export function* toPages(table: CopiedTable, rows: Iterable<Row>): Generator<{ json: string; count: number }> {
  let lines: string[] = [];
  let size = 0;
  const page = () => ({ json: `[${lines.join(",")}]`, count: lines.length });
  for (const row of rows) {
    const line = JSON.stringify(toValues(table, row));
    lines.push(line);
    size += line.length;
    if (size < PAGE_CHARACTERS) continue;
    yield page();
    lines = [];
    size = 0;
  }
  if (lines.length > 0) yield page();
}
