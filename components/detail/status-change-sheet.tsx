import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { View } from "react-native";
import { z } from "zod";

import { TimelineRow, VOID_DOT } from "@/components/occurrences/timeline-row";
import { DateField } from "@/components/ui/fields";
import { FormSheet } from "@/components/ui/form-sheet";
import { Footnote, Group } from "@/components/ui/group";
import { SectionHeader } from "@/components/ui/headers";
import { ItemHeading } from "@/components/ui/item-heading";
import type { DatedItemCommand } from "@/db/commands/items";
import { closeScreen } from "@/hooks/navigation";
import type { CommandRunner } from "@/hooks/use-command";
import { useEnvironment } from "@/hooks/use-environment";
import { dateField } from "@/libs/forms/field-schemas";
import { getLaterDate, MIN_DATE, type LocalDate } from "@/libs/ledger/local-date";
import type { Occurrence } from "@/libs/ledger/occurrences";
import type { Item } from "@/libs/ledger/records";

export const LISTED_DATE_COUNT = 5;

export interface StatusChangePreview {
  skipped: Occurrence[];
  explanation: string;
}

interface StatusChangeSheetProps {
  item: Item;
  verb: "Pause" | "Resume" | "Cancel";
  earliestDate?: LocalDate;
  warning?: ReactElement;
  previewChange: (date: LocalDate) => StatusChangePreview;
  runCommand: CommandRunner<DatedItemCommand, void>;
}

/** Takes the date of a status change, and lists the renewals that the change skips. */
export function StatusChangeSheet({
  item,
  verb,
  earliestDate = MIN_DATE,
  warning,
  previewChange,
  runCommand,
}: StatusChangeSheetProps): ReactElement {
  const { today, formatter } = useEnvironment();
  const schema = z.object({
    date: dateField.refine(
      (date) => date >= earliestDate,
      `Choose ${formatter.formatDate(earliestDate)} or a later date.`,
    ),
  });
  const form = useForm({
    defaultValues: { date: getLaterDate(today, earliestDate) },
    resolver: zodResolver(schema),
    mode: "onChange",
  });
  const date = useWatch({ control: form.control, name: "date" });
  const { skipped, explanation } = previewChange(getLaterDate(date, earliestDate));
  const listedOccurrences = skipped.slice(0, LISTED_DATE_COUNT);

  const submitChange = async (values: { date: LocalDate }): Promise<boolean> => {
    const { ok } = await runCommand({ itemId: item.id, date: values.date });
    if (ok) closeScreen();
    return ok;
  };

  return (
    <FormSheet
      title={`${verb} item`}
      form={form}
      submitLabel={`${verb} from ${formatter.formatDate(date)}`}
      isDestructive={verb === "Cancel"}
      onSubmit={submitChange}
    >
      <ItemHeading item={item} />
      {warning}
      <Group>
        <DateField name="date" label={`${verb} date`} />
      </Group>
      <View>
        <SectionHeader
          title={skipped.length > 0 ? "Projected renewals to skip" : "No renewal is skipped"}
        />
        {listedOccurrences.map(({ dueDate, price }, index) => (
          <TimelineRow
            key={dueDate}
            dot={VOID_DOT}
            label={formatter.formatDate(dueDate, "weekday")}
            amount={price}
            isVoid
            index={index}
            rowCount={listedOccurrences.length}
          />
        ))}
        <Footnote>{explanation}</Footnote>
      </View>
    </FormSheet>
  );
}
