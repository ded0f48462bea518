import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import { Button } from '../../components/button';
import { useFormatter } from '../../components/use-formatter';
import type { ImportChoices, RowsFailure } from '../../lib/csv-import';
import type { Formatter } from '../../lib/formatting';
import { accentColors } from '../../theme';
import { DATE_ORDER_LABELS, type Explanation } from './import-labels';
import { NoticeCard } from './notice-card';

type Prompt = Explanation & {
  answers?: { label: string; choices: ImportChoices }[];
};

function buildPrompt(
  failure: RowsFailure,
  { formatDateWithYear, formatNumber }: Formatter,
): Prompt {
  switch (failure.reason) {
    case 'ambiguousDateOrder':
      return {
        title: `Which date is ${failure.example.value}?`,
        message:
          'This file’s dates can be read more than one way. Your answer applies to them all.',
        answers: failure.candidates.map(({ order, date }) => ({
          label: `${formatDateWithYear(date)} · ${DATE_ORDER_LABELS[order]}`,
          choices: { dateOrder: order },
        })),
      };
    case 'mixedDateOrder':
      return {
        title: 'This file mixes date orders',
        message:
          'Fix the dates in the file, or choose one order for all of them. Rows that don’t fit it are skipped.',
        answers: failure.candidates.map(({ order, value }) => ({
          label: `${DATE_ORDER_LABELS[order]}, as in ${value}`,
          choices: { dateOrder: order },
        })),
      };
    case 'ambiguousDecimalSeparator':
      return {
        title: 'How are amounts written?',
        message: `The amount in row ${formatNumber(failure.example.rowNumber)} has three digits after its separator, so it could be thousands or decimals.`,
        answers: [
          {
            label: 'Decimal point: 1,234.56',
            choices: { fileDecimalSeparator: '.' },
          },
          {
            label: 'Decimal comma: 1.234,56',
            choices: { fileDecimalSeparator: ',' },
          },
        ],
      };
    case 'ambiguousSign':
      return {
        title: 'Which amounts are expenses?',
        message:
          'Most amounts in this file are positive. Card statements write expenses that way; bank accounts write them with a minus.',
        answers: [
          { label: 'Positive amounts', choices: { expenseSign: 'positive' } },
          { label: 'Negative amounts', choices: { expenseSign: 'negative' } },
        ],
      };
    case 'missingDateColumn':
      return {
        title: 'Which column has the date?',
        message: 'Tap Date below and choose its column.',
      };
    case 'missingAmountColumn':
      return {
        title: 'Which column has the amount?',
        message:
          'Tap Amount below and choose its column. For separate money out and money in, tap More columns.',
      };
    case 'noValidRows':
      return {
        title: 'No row can be imported',
        message:
          'See why the rows were skipped, and check that the columns below are right.',
      };
  }
}

type RowsFailureCardProps = {
  failure: RowsFailure;
  onAnswer: (choices: ImportChoices) => void;
};

export function RowsFailureCard({
  failure,
  onAnswer,
}: RowsFailureCardProps): ReactElement {
  const { answers = [], ...explanation } = buildPrompt(failure, useFormatter());
  return (
    <NoticeCard
      icon={CircleQuestionMark}
      color={accentColors.amber}
      {...explanation}
    >
      {answers.map(({ label, choices }) => (
        <Button
          key={label}
          variant="secondary"
          label={label}
          onPress={() => onAnswer(choices)}
        />
      ))}
    </NoticeCard>
  );
}
