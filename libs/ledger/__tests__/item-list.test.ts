import { buildItem, buildLedgerData, buildTrackedItem } from "@/test/fixtures/records";

import { filterItems, sortItems, summarizeItem } from "../item-list";
import { createItemSearch } from "../item-search";
import { joinItemTerms } from "../item-terms";

const TODAY = "2027-01-09";

const buildSummaries = (...allOverrides) =>
  allOverrides.map((overrides) => summarizeItem(buildTrackedItem(overrides), TODAY));
const listNames = (entries) => entries.map(({ item }) => item.name);

test("orders names alphabetically, whatever their case and accents", () => {
  const items = ["Zoo", "baguette", "Alpha", "Éclair"].map((name) => buildItem({ name }));

  expect(listNames(joinItemTerms(buildLedgerData({ items })))).toEqual([
    "Alpha",
    "baguette",
    "Éclair",
    "Zoo",
  ]);
});

test("sorts by next renewal, with ended items last", () => {
  const summaries = buildSummaries(
    { name: "Ended", endDate: "2027-01-01" },
    { name: "Later", anchorDate: "2027-03-01" },
    { name: "Sooner" },
  );

  expect(listNames(sortItems(summaries, "next-renewal"))).toEqual(["Sooner", "Later", "Ended"]);
});

test("sorts by amount within each currency", () => {
  const summaries = buildSummaries(
    { name: "Small", amountMinor: 1 },
    { name: "Yen", currency: "JPY", amountMinor: 2 },
    { name: "Large", amountMinor: 3 },
  );

  expect(listNames(sortItems(summaries, "amount"))).toEqual(["Large", "Small", "Yen"]);
});

test("the trial filter matches the kind or a running trial", () => {
  const summaries = buildSummaries(
    { name: "Kind", kind: "trial" },
    { name: "Running", trialEndDate: TODAY },
    { name: "Paid", trialEndDate: "2027-01-08" },
  );

  expect(listNames(filterItems(summaries, "trial", TODAY))).toEqual(["Kind", "Running"]);
});

test.each([
  ["netflx", "Netflix"],
  ["cafe", "Café club"],
  ["stream", "Netflix"],
  ["amex", "Water"],
  ["meter", "Water"],
])("a search for %s finds %s", (query, expectedName) => {
  const summaries = buildSummaries(
    { name: "Netflix", category: "Streaming" },
    { name: "Café club" },
    { name: "Water", paymentMethod: "Amex", notes: "Read the meter" },
  );

  expect(listNames(createItemSearch(summaries)(query))).toEqual([expectedName]);
});
