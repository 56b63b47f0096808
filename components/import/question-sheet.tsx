import type { ReactElement } from "react";

import { TextButton, type Action } from "@/components/ui/button";
import { LinkRow } from "@/components/ui/form-row";
import { Group } from "@/components/ui/group";
import { Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { useEnvironment } from "@/hooks/use-environment";
import { useCurrencyPicker } from "@/hooks/use-pickers";
import { useDefaultCurrency } from "@/hooks/use-settings";
import { capitalizeText, describeCycle } from "@/libs/display/labels";
import { listCurrencyCandidates } from "@/libs/formats/import/currency-text";
import { parseDateText, type DateOrder } from "@/libs/formats/import/date-text";
import {
  describeQuestion,
  type ImportAnswers,
  type ValueQuestion,
} from "@/libs/formats/import/questions";
import { getCurrency, type CurrencyCode } from "@/libs/ledger/currencies";
import type { Cycle } from "@/libs/ledger/records";

const MAX_CANDIDATE_COUNT = 5;

const COMMON_CYCLES: Cycle[] = [
  ...[1, 2, 4].map((cycleCount) => ({ cycleUnit: "week" as const, cycleCount })),
  ...[1, 2, 3, 6].map((cycleCount) => ({ cycleUnit: "month" as const, cycleCount })),
  ...[1, 2].map((cycleCount) => ({ cycleUnit: "year" as const, cycleCount })),
];

interface AnswerListProps {
  text: string;
  answers: ImportAnswers;
  onAnswer: (newAnswers: ImportAnswers) => void;
}

function CurrencyAnswers({ text, answers, onAnswer }: AnswerListProps): ReactElement {
  const defaultCurrency = useDefaultCurrency();
  const openCurrencyPicker = useCurrencyPicker();
  const candidates = listCurrencyCandidates(text).slice(0, MAX_CANDIDATE_COUNT);
  const onSelect = (currency: CurrencyCode): void =>
    onAnswer({ currencies: new Map(answers.currencies).set(text, currency) });
  return (
    <Group>
      {(candidates.length > 0 ? candidates : [defaultCurrency]).map((currency) => (
        <LinkRow
          key={currency}
          label={getCurrency(currency).name}
          value={currency}
          onPress={() => onSelect(currency)}
        />
      ))}
      <LinkRow
        label="Another currency"
        onPress={() => openCurrencyPicker({ selectedCurrency: null, onSelect })}
      />
    </Group>
  );
}

function CycleAnswers({ text, answers, onAnswer }: AnswerListProps): ReactElement {
  return (
    <Group>
      {[...COMMON_CYCLES, null].map((cycle) => {
        const label = cycle ? capitalizeText(describeCycle(cycle)) : "Leave these rows out";
        return (
          <LinkRow
            key={label}
            label={label}
            onPress={() => onAnswer({ cycles: new Map(answers.cycles).set(text, cycle) })}
          />
        );
      })}
    </Group>
  );
}

function DateOrderAnswers({ text, onAnswer }: AnswerListProps): ReactElement {
  const { formatter } = useEnvironment();
  const renderOrder = (dateOrder: DateOrder, label: string): ReactElement => {
    const date = parseDateText(text, dateOrder);
    return (
      <LinkRow
        label={label}
        value={date ? formatter.formatDate(date, "withYear") : "Not a date"}
        onPress={() => onAnswer({ dateOrder })}
      />
    );
  };
  return (
    <Group>
      {renderOrder("day-first", "Day first")}
      {renderOrder("month-first", "Month first")}
    </Group>
  );
}

function DecimalMarkAnswers({ text, onAnswer }: AnswerListProps): ReactElement {
  const [mark, otherMark] = text.includes(",") ? ([",", "."] as const) : ([".", ","] as const);
  return (
    <Group>
      <LinkRow
        label="It separates thousands"
        value={text.replace(mark, "")}
        onPress={() => onAnswer({ decimalMark: otherMark })}
      />
      <LinkRow
        label="It is a decimal mark"
        value={text.replace(/0$/, "")}
        onPress={() => onAnswer({ decimalMark: mark })}
      />
    </Group>
  );
}

const ANSWER_LISTS = {
  currency: CurrencyAnswers,
  cycle: CycleAnswers,
  "date-order": DateOrderAnswers,
  "decimal-mark": DecimalMarkAnswers,
};

export function QuestionSheet({
  question,
  columnAction,
  ...answerProps
}: Omit<AnswerListProps, "text"> & {
  question: ValueQuestion;
  columnAction: Action;
}): ReactElement {
  const AnswerList = ANSWER_LISTS[question.topic];
  return (
    <Sheet title="Import">
      <Notice tone="information" {...describeQuestion(question)} />
      <AnswerList {...answerProps} text={question.text} />
      <TextButton {...columnAction} />
    </Sheet>
  );
}
