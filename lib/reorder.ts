/**
 * Moves a row one place in a list that the user orders, and returns the rows whose `order` must change.
 * Numbering them all afresh mends ties left by a sync.
 */
export function reorder<Row extends { id: string; order: number }>(inOrder: Row[], id: string, step: -1 | 1): Row[] {
  const rows = [...inOrder];
  const from = rows.findIndex((row) => row.id === id);
  if (from < 0 || !rows[from + step]) return [];
  rows.splice(from + step, 0, ...rows.splice(from, 1));
  return rows.flatMap((row, order) => (row.order === order ? [] : { ...row, order }));
}
