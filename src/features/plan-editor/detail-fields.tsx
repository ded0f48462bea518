import Pencil from 'lucide-react-native/icons/pencil';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/list-group';
import { TextField } from '../../components/text-field';
import type { Kind } from '../../lib/records';
import { CategoryField } from '../categories/category-field';
import { ReminderFields } from '../reminders/reminder-fields';
import { AutopayField } from '../schedule-fields/autopay-field';
import { usePlanField } from './use-plan-field';

export function PlanNameField(): ReactElement {
  const { value, onChange, error, inputRef } = usePlanField('details.name');
  return (
    <TextField
      ref={inputRef}
      icon={Pencil}
      label="Name"
      autoCapitalize="sentences"
      value={value}
      onChangeText={onChange}
      error={error}
    />
  );
}

function PlanCategoryField({ kind }: { kind: Kind }): ReactElement {
  const { value, onChange } = usePlanField('details.categoryId');
  return <CategoryField kind={kind} categoryId={value} onChange={onChange} />;
}

function NoteField(): ReactElement {
  const { value, onChange, error, inputRef } = usePlanField('details.note');
  return (
    <TextField
      ref={inputRef}
      icon={TextAlignStart}
      label="Note"
      multiline
      value={value}
      onChangeText={onChange}
      error={error}
    />
  );
}

export function PlanOptions({ kind }: { kind: Kind }): ReactElement {
  const reminder = usePlanField('details.reminder');
  const autopay = usePlanField('details.isAutopayOn');
  return (
    <ListGroup>
      <PlanCategoryField kind={kind} />
      <ReminderFields
        value={reminder.value}
        onChange={reminder.onChange}
        offersAdvanceNotice
      />
      <AutopayField
        kind={kind}
        value={autopay.value}
        onChange={autopay.onChange}
      />
      <NoteField />
    </ListGroup>
  );
}
