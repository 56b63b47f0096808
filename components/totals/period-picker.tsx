import type { ReactElement } from "react";

import { Chips } from "@/components/ui/chips";
import { DateRow } from "@/components/ui/control-rows";
import { Group } from "@/components/ui/group";
import { ScreenTitle, SectionHeader } from "@/components/ui/headers";
import { IconButton } from "@/components/ui/icon-button";
import { RowSpacing } from "@/components/ui/item-row";
import { Column } from "@/components/ui/layout";
import type { Choice } from "@/components/ui/option";
import { useEnvironment } from "@/hooks/use-environment";
import { describeRange } from "@/libs/display/periods";
import {
  getEarlierDate,
  getLaterDate,
  MAX_DATE,
  MIN_DATE,
  type LocalDate,
} from "@/libs/ledger/local-date";
import { getPeriodRange, type Period } from "@/libs/ledger/periods";

const PERIOD_CHOICES: Choice<Period["type"]>[] = [
  { value: "month", label: "This month" },
  { value: "next-30-days", label: "Next 30 days" },
  { value: "year", label: "This year" },
  { value: "custom", label: "Custom" },
];

/** The title of Totals with every control that selects its period. */
export function PeriodPicker({
  period,
  onChange,
}: {
  period: Period;
  onChange: (period: Period) => void;
}): ReactElement {
  const { today, formatter } = useEnvironment();
  const range = getPeriodRange(period, today);
  const isStepped = "offset" in period && period.offset !== 0;

  const selectType = (type: Period["type"]): void => {
    if (type === "custom") onChange({ type, range });
    else onChange(type === "next-30-days" ? { type } : { type, offset: 0 });
  };
  // Moving one bound past the other moves both, so the range is never empty.
  const setFrom = (from: LocalDate): void =>
    onChange({ type: "custom", range: { from, to: getLaterDate(from, range.to) } });
  const setTo = (to: LocalDate): void =>
    onChange({ type: "custom", range: { from: getEarlierDate(range.from, to), to } });

  return (
    <>
      <ScreenTitle title="Totals">
        {"offset" in period && (
          <>
            <IconButton
              icon="chevron-left"
              label={`Previous ${period.type}`}
              isDisabled={range.from === MIN_DATE}
              onPress={() => onChange({ ...period, offset: period.offset - 1 })}
            />
            <IconButton
              icon="chevron-right"
              label={`Next ${period.type}`}
              isDisabled={range.to === MAX_DATE}
              onPress={() => onChange({ ...period, offset: period.offset + 1 })}
            />
          </>
        )}
      </ScreenTitle>
      <Column gap={period.type === "custom" ? "sm" : undefined}>
        <Chips
          label="Period"
          choices={PERIOD_CHOICES}
          value={isStepped ? undefined : period.type}
          onChange={selectType}
        />
        {period.type === "custom" ? (
          <RowSpacing>
            <Group>
              <DateRow label="From" value={range.from} onChange={setFrom} />
              <DateRow label="To" value={range.to} onChange={setTo} />
            </Group>
          </RowSpacing>
        ) : (
          <SectionHeader title={describeRange(range, formatter)} />
        )}
      </Column>
    </>
  );
}
