import { useQuery, type QueryKey, type UseQueryOptions } from "@tanstack/react-query";
import { getTableName, type Table } from "drizzle-orm";
import { createContext, useContext } from "react";

/** False under a screen that is covered or in another tab. */
export const QueriesAwake = createContext(true);

/** Query options that read again after any write to `tables`. A hidden screen catches up when it comes back. */
export function useLiveOptions(tables: Table[]) {
  return { meta: { tables: tables.map((table) => getTableName(table)) }, subscribed: useContext(QueriesAwake) };
}

/** Reads from SQLite and stays current. `read` returns null, not undefined, for nothing. */
export function useRecords<Result>(
  queryKey: QueryKey,
  tables: Table[],
  read: () => Promise<Result>,
  options?: Pick<UseQueryOptions<Result>, "enabled" | "placeholderData" | "gcTime">,
) {
  return useQuery({ queryKey, queryFn: read, ...useLiveOptions(tables), ...options });
}
