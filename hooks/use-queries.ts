import { useQuery, type QueryKey } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useState } from "react";

import type { Database } from "@/db/database";
import { findItemDetail, type ItemDetail } from "@/db/queries/item-detail";
import { loadItemSummaries, loadOccurrences, loadUpcoming } from "@/db/queries/occurrences";
import { loadBreakdown, loadTotals } from "@/db/queries/totals";
import type { Breakdown, BreakdownRequest } from "@/libs/ledger/breakdown";
import type { ItemSummary } from "@/libs/ledger/item-list";
import type { DateRange, LocalDate } from "@/libs/ledger/local-date";
import type { Occurrence } from "@/libs/ledger/occurrences";
import type { CurrencyTotal } from "@/libs/ledger/totals";
import type { Upcoming } from "@/libs/ledger/upcoming";

import { useEnvironment } from "./use-environment";
import { useDatabase } from "./use-services";

type Loader<Data> = (database: Database, today: LocalDate) => Data;

/**
 * Reads synchronously in the first render, so a screen has no loading state. After a write, a screen
 * that is not focused keeps its data until it is focused again.
 */
function useScreenQuery<Data>(queryKey: QueryKey, loadData: Loader<Data>): Data {
  const database = useDatabase();
  const { today } = useEnvironment();
  const queryFn = (): Data => loadData(database, today);
  const query = useQuery({
    queryKey: [...queryKey, today],
    queryFn,
    initialData: queryFn,
    enabled: useIsFocused(),
    structuralSharing: false,
    throwOnError: true,
  });
  return query.data as Data;
}

/** Reads once, for a sheet whose content must not change while it closes after its own write. */
export function useSnapshot<Data>(loadData: Loader<Data>): Data {
  const database = useDatabase();
  const { today } = useEnvironment();
  const [snapshot] = useState(() => loadData(database, today));
  return snapshot;
}

export function useUpcoming(): Upcoming {
  return useScreenQuery(["upcoming"], loadUpcoming);
}

export function useOccurrences(range: DateRange): Occurrence[] {
  return useScreenQuery(["occurrences", range], (database) => loadOccurrences(database, range));
}

export function useItemSummaries(): ItemSummary[] {
  return useScreenQuery(["item-summaries"], loadItemSummaries);
}

export function useItemDetail(itemId: string): ItemDetail | null {
  return useScreenQuery(["item-detail", itemId], (database, today) =>
    findItemDetail(database, itemId, today),
  );
}

export function useTotals(range: DateRange): CurrencyTotal[] {
  return useScreenQuery(["totals", range], (database, today) => loadTotals(database, range, today));
}

export function useBreakdown(request: BreakdownRequest): Breakdown {
  return useScreenQuery(["breakdown", request], (database) => loadBreakdown(database, request));
}
