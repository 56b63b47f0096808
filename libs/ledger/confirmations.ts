import type { Occurrence } from "./occurrences";
import type { Confirmation, HistoryEvent, HistoryValues, Outcome } from "./records";
import { buildHistoryEvent, type WriteContext } from "./write-context";

export type NewConfirmation = Omit<
  Confirmation,
  "id" | "createdAt" | "reversedAt" | "reversalReason"
>;

interface ConfirmationChange {
  confirmations: Confirmation[];
  historyEvents: HistoryEvent[];
}

/** Returns a confirmation of `occurrence` on its due date and, if charged, at its projected amount. */
export function buildProjectedConfirmation(
  occurrence: Occurrence,
  outcome: Outcome,
): NewConfirmation {
  return {
    itemId: occurrence.item.id,
    dueDate: occurrence.dueDate,
    outcome,
    actualAmountMinor: outcome === "charged" ? occurrence.price.amountMinor : null,
    currency: occurrence.price.currency,
    actualDate: occurrence.dueDate,
    notes: "",
  };
}

function getHistoryValues(confirmation: Confirmation): HistoryValues {
  const { dueDate, outcome, actualAmountMinor, currency, actualDate } = confirmation;
  return { dueDate, outcome, actualAmountMinor, currency, actualDate };
}

export function planConfirmations(
  context: WriteContext,
  newConfirmations: NewConfirmation[],
): ConfirmationChange {
  const confirmations = newConfirmations.map((newConfirmation) => ({
    id: context.createId(),
    ...newConfirmation,
    createdAt: context.now,
    reversedAt: null,
    reversalReason: null,
  }));
  const historyEvents = confirmations.map((confirmation) =>
    buildHistoryEvent(context, confirmation.itemId, "confirmed", {
      before: null,
      after: getHistoryValues(confirmation),
    }),
  );
  return { confirmations, historyEvents };
}

export function planReversals(
  context: Pick<WriteContext, "now" | "createId">,
  confirmations: Confirmation[],
  reversalReason: string,
): ConfirmationChange {
  const reversedConfirmation = confirmations.find(({ reversedAt }) => reversedAt !== null);
  if (reversedConfirmation) {
    throw new RangeError(`confirmation ${reversedConfirmation.id} is already reversed`);
  }
  return {
    confirmations: confirmations.map((confirmation) => ({
      ...confirmation,
      reversedAt: context.now,
      reversalReason,
    })),
    historyEvents: confirmations.map((confirmation) =>
      buildHistoryEvent(context, confirmation.itemId, "reversed", {
        before: getHistoryValues(confirmation),
        after: { reversalReason },
      }),
    ),
  };
}
