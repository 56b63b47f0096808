import { QueryClient } from "@tanstack/react-query";

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The data is local: it never waits for a network, and only a write makes it stale.
      queries: { networkMode: "always", staleTime: Infinity, gcTime: 0, retry: false },
      // The input of a finished restore is a whole ledger, so it is released early.
      mutations: { networkMode: "always", gcTime: 1000 },
    },
  });
}
