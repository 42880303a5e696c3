import { QueryClient, type Query } from "@tanstack/query-core";

declare module "@tanstack/query-core" {
  interface Register {
    queryMeta: { tables: string[] };
  }
}

/** SQLite needs no network, and its answer holds until one of the tables behind it is written. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", staleTime: Infinity, retry: false },
    mutations: { networkMode: "always" },
  },
});

export function rereadAfterWrite(written: ReadonlySet<string>): void {
  const predicate = (query: Query) => query.meta?.tables.some((table) => written.has(table)) ?? false;
  // Invalidating alone would let a first read, begun before the write, stand.
  void queryClient.cancelQueries({ predicate }).then(() => queryClient.invalidateQueries({ predicate }));
}
