import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";

import { TextButton } from "@/components/ui/button";
import { ValueRow } from "@/components/ui/form-row";
import { Group } from "@/components/ui/group";
import { SectionHeader } from "@/components/ui/headers";
import { IconButton, IconMenu } from "@/components/ui/icon-button";
import { RowSpacing } from "@/components/ui/item-row";
import { StackScreen } from "@/components/ui/screen";
import type { ItemDetail } from "@/db/queries/item-detail";
import { openItemEditor, openItemSheet } from "@/hooks/navigation";
import { useEnvironment } from "@/hooks/use-environment";
import { useItemDetail } from "@/hooks/use-queries";
import { listItemDetails } from "@/libs/display/item-details";
import { describeRelativeDate } from "@/libs/display/labels";
import { isSameMoney } from "@/libs/ledger/money";
import type { Item } from "@/libs/ledger/records";

import { DetailHeader } from "./detail-header";
import { DetailNotices } from "./detail-notices";
import { ConfirmationRow, UnconfirmedRow } from "./detail-rows";
import { HistoryRow } from "./history-row";
import { MissingItemScreen } from "./missing-item";

const COLLAPSED_CONFIRMATION_COUNT = 6;

function DetailButtons({ item }: { item: Item }): ReactElement {
  const options = [
    { label: "Duplicate", onSelect: () => openItemEditor(item.id, "duplicate") },
    {
      label: "Delete",
      isDestructive: true,
      onSelect: () => openItemSheet("/delete-item", item.id),
    },
  ];
  return (
    <>
      <IconButton
        icon="pencil-outline"
        label="Edit"
        onPress={() => openItemEditor(item.id, "edit")}
      />
      <IconMenu icon="dots-horizontal" label="More actions" options={options} />
    </>
  );
}

function TermsGroup({ item }: { item: Item }): ReactElement {
  const { formatter } = useEnvironment();
  return (
    <RowSpacing>
      <Group>
        {listItemDetails(item, formatter).map((detail) => (
          <ValueRow key={detail.label} {...detail} />
        ))}
        {item.notes !== "" && <ValueRow label="Notes" value={item.notes} />}
      </Group>
    </RowSpacing>
  );
}

function DetailList({ detail }: { detail: ItemDetail }): ReactElement {
  const { today, formatter } = useEnvironment();
  const [isExpanded, setIsExpanded] = useState(false);
  const { item, price, nextDueDate, overdue, nextOccurrences, confirmedTotals, historyEvents } =
    detail;
  const confirmations = isExpanded
    ? detail.confirmations
    : detail.confirmations.slice(0, COLLAPSED_CONFIRMATION_COUNT);
  const totalTexts = confirmedTotals.map(
    (total) => `${formatter.formatMoney(total)} · ${formatter.formatCount(total.count, "charge")}`,
  );

  const header = (
    <>
      <DetailHeader summary={detail} />
      <DetailNotices overview={detail} />
    </>
  );

  return (
    <StackScreen
      title={item.name}
      hasLargeHeading
      header={header}
      buttons={item.status !== "cancelled" && <DetailButtons item={item} />}
    >
      {overdue.length > 0 && <SectionHeader title="Awaiting confirmation" detail="projected" />}
      {overdue.map((occurrence, index) => (
        <UnconfirmedRow
          key={occurrence.dueDate}
          occurrence={occurrence}
          badge="overdue"
          index={index}
          rowCount={overdue.length}
        />
      ))}

      {nextDueDate && (
        <SectionHeader
          title={
            nextOccurrences.length > 1
              ? `Next ${nextOccurrences.length} projected`
              : "Next projected"
          }
          detail={`due ${describeRelativeDate(nextDueDate, today, formatter)}`}
        />
      )}
      {nextOccurrences.map((occurrence, index) => (
        <UnconfirmedRow
          key={occurrence.dueDate}
          occurrence={occurrence}
          badge={
            isSameMoney(occurrence.price, nextOccurrences[index - 1]?.price ?? price)
              ? undefined
              : "new price"
          }
          index={index}
          rowCount={nextOccurrences.length}
        />
      ))}

      <SectionHeader title="Confirmations" detail={totalTexts.join("\n")} />
      {confirmations.map((confirmation, index) => (
        <ConfirmationRow
          key={confirmation.id}
          item={item}
          confirmation={confirmation}
          index={index}
          rowCount={confirmations.length}
        />
      ))}
      {confirmations.length === 0 && (
        <RowSpacing>
          <Group>
            <ValueRow label="Nothing confirmed yet" labelColor="secondaryText" />
          </Group>
        </RowSpacing>
      )}
      {confirmations.length < detail.confirmations.length && (
        <TextButton
          label={`Show all ${formatter.formatNumber(detail.confirmations.length)}`}
          onPress={() => setIsExpanded(true)}
        />
      )}

      <SectionHeader title="Terms" />
      <TermsGroup item={item} />

      {historyEvents.length > 0 && <SectionHeader title="History" />}
      {historyEvents.map((event, index) => (
        <HistoryRow key={event.id} event={event} index={index} rowCount={historyEvents.length} />
      ))}
    </StackScreen>
  );
}

export function ItemDetailScreen(): ReactElement {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const detail = useItemDetail(itemId);
  return detail ? <DetailList detail={detail} /> : <MissingItemScreen />;
}
