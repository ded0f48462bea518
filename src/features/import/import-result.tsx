import { router } from 'expo-router';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { Button } from '../../components/button';
import { closeScreen } from '../../components/close-screen';
import { FormScreen } from '../../components/form-screen';
import type { ImportPlan } from '../../db/import';
import { ALL_BILLS_ROUTE, FIND_BILLS_ROUTE } from '../../lib/routes';
import { accentColors } from '../../theme';
import { countPlannedRecords } from './import-labels';
import { NoticeCard } from './notice-card';
import { PlanNotes } from './plan-notes';
import { PlanSummary } from './plan-summary';

type ImportResultProps = {
  title: string;
  plan: ImportPlan;
  isUndoing: boolean;
  onUndo: () => void;
};

const NEXT_STEPS = {
  schedules: {
    title: 'Your bills are planned',
    message: 'They now appear in your timeline from their next due dates.',
    buttonLabel: 'View all bills',
    route: ALL_BILLS_ROUTE,
  },
  payments: {
    title: 'Next, plan what’s ahead',
    message:
      'Dueline can spot the regular payments in your history and turn each into a bill.',
    buttonLabel: 'Find my bills',
    route: FIND_BILLS_ROUTE,
  },
};

export function ImportResult({
  title,
  plan,
  isUndoing,
  onUndo,
}: ImportResultProps): ReactElement {
  const hasRecords = countPlannedRecords(plan) > 0;
  const { buttonLabel, route, ...explanation } =
    NEXT_STEPS[plan.schedules.length > 0 ? 'schedules' : 'payments'];

  return (
    <FormScreen
      title={title}
      headerRight={<Button variant="text" label="Done" onPress={closeScreen} />}
      footer={
        <Button
          label={buttonLabel}
          isDisabled={isUndoing}
          // Replaces this screen: once payments are linked or edited, its Undo would revert only a part.
          onPress={() => router.replace(route)}
        />
      }
    >
      {hasRecords && <PlanSummary label="Imported" plan={plan} />}
      <NoticeCard
        icon={CalendarSearch}
        color={accentColors.teal}
        {...explanation}
      />
      <PlanNotes plan={plan} />
      {hasRecords && (
        <Button
          variant="text"
          icon={Undo2}
          label="Undo import"
          isBusy={isUndoing}
          onPress={onUndo}
        />
      )}
    </FormScreen>
  );
}
