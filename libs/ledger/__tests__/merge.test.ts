import {
  buildConfirmation,
  buildHistoryEvent,
  buildItem,
  buildLedgerData,
  buildSpan,
} from "@/test/fixtures/records";

import { mergeLedgers } from "../merge";

const LATER = "2027-02-01T00:00:00.000Z";
const LATEST = "2027-03-01T00:00:00.000Z";

describe.each(["first", "second"])("with the %s ledger as the local one", (localSide) => {
  function mergeSides(first, second) {
    const sides = [buildLedgerData(first), buildLedgerData(second)];
    return mergeLedgers(...(localSide === "first" ? sides : sides.reverse())).data;
  }
  const mergeItems = (first, second) =>
    mergeSides({ items: [buildItem(first)] }, { items: [buildItem(second)] }).items[0];
  const mergeSpans = (first, second) =>
    mergeSides({ pauseSpans: first.map(buildSpan) }, { pauseSpans: second.map(buildSpan) });
  const mergeConfirmations = (first, second) =>
    mergeSides(
      { confirmations: [buildConfirmation(first)] },
      { confirmations: [buildConfirmation(second)] },
    );
  const findById = (rows, id) => rows.find((row) => row.id === id);

  test("the newer item wins", () => {
    expect(mergeItems({ notes: "old" }, { notes: "new", updatedAt: LATER }).notes).toBe("new");
  });

  test("update times compare as instants, not as text", () => {
    expect(
      mergeItems(
        { notes: "old", updatedAt: "2027-02-01T01:00:00+02:00" },
        { notes: "new", updatedAt: LATER },
      ).notes,
    ).toBe("new");
  });

  test("the greater canonical JSON wins a tie", () => {
    expect(mergeItems({ category: "a", name: "z" }, { category: "b", name: "y" }).category).toBe(
      "b",
    );
  });

  test("a cancellation survives a later edit", () => {
    const item = mergeItems(
      { status: "cancelled", cancelledFrom: "2027-01-20" },
      { notes: "new", updatedAt: LATER },
    );

    expect(item).toMatchObject({ status: "cancelled", cancelledFrom: "2027-01-20", notes: "new" });
  });

  test("the earlier cancellation date wins", () => {
    expect(
      mergeItems({ cancelledFrom: "2027-01-20" }, { cancelledFrom: "2027-05-01", updatedAt: LATER })
        .cancelledFrom,
    ).toBe("2027-01-20");
  });

  test("an open span pauses the merged item", () => {
    expect(mergeSpans([{}], []).items[0]).toMatchObject({
      status: "paused",
      pausedFrom: "2027-02-01",
    });
  });

  test.each([null, "2027-04-01"])("a span that ends on March 1 beats one whose end is %s", (to) => {
    expect(mergeSpans([{ to }], [{ to: "2027-03-01" }]).pauseSpans).toMatchObject([
      { to: "2027-03-01" },
    ]);
  });

  test("a resume on one phone closes the other phone's earlier pause", () => {
    expect(
      findById(mergeSpans([{ id: "open" }], [{ to: "2027-03-01" }]).pauseSpans, "open").to,
    ).toBe("2027-03-01");
  });

  test("the earliest of several resumes closes the other phone's pause", () => {
    const { pauseSpans } = mergeSpans(
      [{ id: "open" }],
      [{ id: "later", to: "2027-05-01" }, { to: "2027-03-01" }],
    );

    expect(findById(pauseSpans, "open").to).toBe("2027-03-01");
  });

  test("of two reversal events with one id, the earlier stays", () => {
    const [first, second] = [LATER, LATEST].map((at) => ({
      historyEvents: [buildHistoryEvent({ type: "reversed", at })],
    }));

    expect(mergeSides(first, second).historyEvents).toMatchObject([{ at: LATER }]);
  });

  test("a resume leaves the other phone's later pause open", () => {
    expect(
      findById(
        mergeSpans([{ id: "open", from: "2027-03-01" }], [{ to: "2027-03-01" }]).pauseSpans,
        "open",
      ).to,
    ).toBeNull();
  });

  test("a resume that both phones know leaves a backdated pause open", () => {
    const resumedSpan = { to: "2027-03-01" };

    expect(
      findById(mergeSpans([resumedSpan, { id: "open" }], [resumedSpan]).pauseSpans, "open").to,
    ).toBeNull();
  });

  test.each([null, LATEST])("a reversal beats the same record with reversedAt %s", (reversedAt) => {
    expect(mergeConfirmations({ reversedAt }, { reversedAt: LATER }).confirmations).toMatchObject([
      { reversedAt: LATER },
    ]);
  });

  test("the earlier of two confirmations is reversed at the time of the later", () => {
    const { confirmations } = mergeConfirmations({ id: "z" }, { id: "a", createdAt: LATER });

    expect(["z", "a"].map((id) => findById(confirmations, id).reversedAt)).toEqual([LATER, null]);
  });

  test("of two simultaneous confirmations, the greater id stays", () => {
    expect(
      findById(mergeConfirmations({ id: "z" }, { id: "a" }).confirmations, "z").reversedAt,
    ).toBeNull();
  });

  test("a duplicate's reversal event reuses the duplicate's id", () => {
    expect(
      mergeConfirmations({ id: "z" }, { id: "a", createdAt: LATER }).historyEvents,
    ).toMatchObject([{ id: "z", type: "reversed", at: LATER }]);
  });
});
