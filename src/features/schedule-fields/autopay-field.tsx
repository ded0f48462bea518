import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { SwitchRow } from '../../components/switch';
import type { Kind } from '../../lib/records';
import { LABELS_BY_KIND } from '../entries/entry-labels';

const EXPLANATIONS: Record<Kind, string> = {
  expense: 'Marked paid on each due date',
  income: 'Marked received on each due date',
};

type AutopayFieldProps = {
  value: boolean;
  onChange: (isOn: boolean) => void;
  kind: Kind;
};

/** A `ListGroup` row. Switching it on saves today as `autopayStartDate`. */
export function AutopayField({
  value,
  onChange,
  kind,
}: AutopayFieldProps): ReactElement {
  return (
    <SwitchRow
      icon={RefreshCw}
      label={LABELS_BY_KIND[kind].autopay}
      subtitle={value ? EXPLANATIONS[kind] : undefined}
      isOn={value}
      onChange={onChange}
    />
  );
}
