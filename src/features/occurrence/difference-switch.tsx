import type { ReactElement } from 'react';
import { ListGroup } from '../../components/list-group';
import { SwitchRow } from '../../components/switch';
import { useFormatAmount } from '../../components/use-format-amount';
import { useFormatter } from '../../components/use-formatter';
import type { OccurrenceDetail } from '../../db/occurrences';
import { getLaterDate } from '../../lib/local-date';
import { useToday } from '../../stores/device-store';
import { LABELS_BY_KIND } from '../entries/entry-labels';
import { describeAdjustment } from './describe-adjustment';

type DifferenceSwitchProps = {
  detail: OccurrenceDetail;
  /** The amount that is being paid. */
  amountMinor: number;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** Offers to carry the difference from the planned amount. Renders nothing when there is none to carry. */
export function DifferenceSwitch({
  detail,
  amountMinor,
  ...switchProps
}: DifferenceSwitchProps): ReactElement | null {
  const today = useToday();
  const formatter = useFormatter();
  const formatAmount = useFormatAmount();
  const { occurrence } = detail;
  const { type, kind, currency } = occurrence.schedule;
  const shortfallMinor = occurrence.amountMinor - amountMinor;

  if (type === 'installment' && shortfallMinor !== 0) {
    return (
      <ListGroup>
        <SwitchRow
          label="Adjust the plan"
          subtitle={
            switchProps.isOn
              ? describeAdjustment(detail, amountMinor, formatAmount, formatter)
              : 'The other payments stay as they are.'
          }
          {...switchProps}
        />
      </ListGroup>
    );
  }
  if (shortfallMinor <= 0) return null;

  const restDate = formatter.formatDate(
    getLaterDate(occurrence.date, today),
    today,
  );
  const status = LABELS_BY_KIND[kind].unpaid.toLowerCase();
  return (
    <ListGroup>
      <SwitchRow
        label={
          kind === 'expense' ? 'Still owe the rest' : 'Still expect the rest'
        }
        subtitle={`Keeps ${formatAmount(shortfallMinor, currency)} ${status} on ${restDate}.`}
        {...switchProps}
      />
    </ListGroup>
  );
}
