import { useMemo, useState, type ReactElement } from "react";

import { TextButton } from "@/components/ui/button";
import { Chips } from "@/components/ui/chips";
import { EmptyState } from "@/components/ui/empty-state";
import { ScreenTitle } from "@/components/ui/headers";
import { IconMenu } from "@/components/ui/icon-button";
import { RowSpacing } from "@/components/ui/item-row";
import { Column } from "@/components/ui/layout";
import type { Choice } from "@/components/ui/option";
import { TabScreen } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { openNewItem } from "@/hooks/navigation";
import { useEnvironment } from "@/hooks/use-environment";
import { useItemSummaries } from "@/hooks/use-queries";
import { useSettings, useUpdateSettings } from "@/hooks/use-settings";
import {
  filterItems,
  sortItems,
  type ItemFilter,
  type ItemSortOrder,
} from "@/libs/ledger/item-list";
import { createItemSearch } from "@/libs/ledger/item-search";

import { ItemSummaryRow } from "./item-summary-row";
import { NoItemsScreen } from "./no-items-screen";

const STATUS_FILTERS: Choice<ItemFilter>[] = [
  { value: "active", label: "Active" },
  { value: "paused", label: "Paused" },
  { value: "cancelled", label: "Cancelled" },
  { value: "trial", label: "Trial" },
];

const SORT_ORDERS: Choice<ItemSortOrder>[] = [
  { value: "next-renewal", label: "Next renewal" },
  { value: "name", label: "Name" },
  { value: "amount", label: "Amount in each currency" },
];

export function ItemsScreen(): ReactElement {
  const { today, formatter } = useEnvironment();
  const { itemSortOrder } = useSettings();
  const updateSettings = useUpdateSettings();
  const summaries = useItemSummaries();
  const [filter, setFilter] = useState<ItemFilter>("all");
  const [query, setQuery] = useState("");
  // Not deferred: FlashList updates its layouts during render, and throws if React interrupts that.
  const trimmedQuery = query.trim();

  const searchItems = useMemo(
    () => createItemSearch(sortItems(summaries, itemSortOrder)),
    [summaries, itemSortOrder],
  );
  const matches = useMemo(
    () => filterItems(searchItems(trimmedQuery), filter, today),
    [searchItems, trimmedQuery, filter, today],
  );
  if (summaries.length === 0) return <NoItemsScreen screenTitle="Items" />;

  const showAllItems = (): void => {
    setFilter("all");
    setQuery("");
  };
  const sortOptions = SORT_ORDERS.map(({ value, label }) => ({
    label,
    isSelected: value === itemSortOrder,
    onSelect: () => updateSettings({ itemSortOrder: value }),
  }));
  const filterChoices: Choice<ItemFilter>[] = [
    { value: "all", label: `All ${formatter.formatNumber(summaries.length)}` },
    ...STATUS_FILTERS,
  ];
  const itemsLabel = filter === "all" ? "items" : `${filter} items`;

  const header = (
    <RowSpacing>
      <ScreenTitle title="Items">
        <IconMenu icon="swap-vertical" label="Sort" options={sortOptions} />
      </ScreenTitle>
      <Column gap="xs">
        <SearchField label="Search items" query={query} onChange={setQuery} />
        <Chips label="Filter" choices={filterChoices} value={filter} onChange={setFilter} />
      </Column>
    </RowSpacing>
  );

  return (
    <TabScreen header={header} floatingAction={{ label: "Add item", onPress: openNewItem }}>
      {matches.map((summary) => (
        <ItemSummaryRow key={summary.item.id} summary={summary} />
      ))}
      {matches.length === 0 && (
        <EmptyState
          icon={trimmedQuery ? "magnify" : "filter-variant"}
          title={trimmedQuery ? "No results" : `No ${itemsLabel}`}
          message={
            trimmedQuery
              ? `No ${itemsLabel} match “${trimmedQuery}”.`
              : "Your other items are under the other filters."
          }
        >
          <TextButton label="Show all items" onPress={showAllItems} />
        </EmptyState>
      )}
    </TabScreen>
  );
}
