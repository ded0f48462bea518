import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Banknote from 'lucide-react-native/icons/banknote';
import Calendar from 'lucide-react-native/icons/calendar';
import Coins from 'lucide-react-native/icons/coins';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Tag from 'lucide-react-native/icons/tag';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { IconComponent } from '../../components/icon';
import { ListGroup } from '../../components/list-group';
import { type Option, OptionField } from '../../components/option-picker';
import { SectionHeader } from '../../components/section-header';
import {
  COLUMN_ROLES,
  type ColumnMapping,
  type ColumnRole,
  type ImportChoices,
  type ImportTable,
} from '../../lib/csv-import';
import { assignColumn, clearAnswers } from '../../lib/csv-import/mapping';
import { useMaskNumbers } from './use-mask-numbers';

const ROLE_FIELDS: Record<ColumnRole, { label: string; icon: IconComponent }> =
  {
    date: { label: 'Date', icon: Calendar },
    name: { label: 'Name', icon: Pencil },
    amount: { label: 'Amount', icon: Banknote },
    debit: { label: 'Money out', icon: ArrowUpRight },
    credit: { label: 'Money in', icon: ArrowDownLeft },
    kind: { label: 'Kind', icon: ArrowUpDown },
    currency: { label: 'Currency', icon: Coins },
    category: { label: 'Category', icon: Tag },
    subcategory: { label: 'Subcategory', icon: CornerDownRight },
    note: { label: 'Note', icon: TextAlignStart },
  };
const SAMPLE_ROW_COUNT = 50;
const SAMPLE_VALUE_COUNT = 2;
const SAMPLE_LENGTH = 40;

function listSampleValues({ rows }: ImportTable, index: number): string[] {
  const values = rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map(({ cells }) => cells[index]?.trim().slice(0, SAMPLE_LENGTH) ?? '')
    .filter((value) => value !== '');
  return [...new Set(values)].slice(0, SAMPLE_VALUE_COUNT);
}

function listBasicRoles(mapping: ColumnMapping): ColumnRole[] {
  const hasDebitOrCredit = (mapping.debit ?? mapping.credit) !== undefined;
  const requiredRoles = hasDebitOrCredit
    ? ['date', 'name']
    : ['date', 'name', 'amount'];
  return COLUMN_ROLES.filter(
    (role) => requiredRoles.includes(role) || mapping[role] !== undefined,
  );
}

type ColumnFieldsProps = {
  table: ImportTable;
  mapping: ColumnMapping;
  onChange: (choices: ImportChoices) => void;
};

export function ColumnFields({
  table,
  mapping,
  onChange,
}: ColumnFieldsProps): ReactElement {
  const maskNumbers = useMaskNumbers();
  // A field stays once shown: removing it would take its open picker with it.
  const [roles, setRoles] = useState<readonly ColumnRole[]>(() =>
    listBasicRoles(mapping),
  );
  const options: Option<number | null>[] = [
    ...table.columnNames.map((name, index) => ({
      value: index,
      label: name || `Column ${index + 1}`,
      subtitle:
        maskNumbers(listSampleValues(table, index).join(' · ')) || 'Empty',
    })),
    { value: null, label: 'None' },
  ];

  return (
    <View>
      <SectionHeader
        title="Columns"
        action={
          roles.length < COLUMN_ROLES.length
            ? { label: 'More columns', onPress: () => setRoles(COLUMN_ROLES) }
            : undefined
        }
      />
      <ListGroup>
        {roles.map((role) => (
          <OptionField
            key={role}
            {...ROLE_FIELDS[role]}
            options={options}
            value={mapping[role] ?? null}
            onChange={(index) =>
              onChange({
                ...clearAnswers(role),
                mapping: assignColumn(mapping, role, index),
              })
            }
          />
        ))}
      </ListGroup>
    </View>
  );
}
