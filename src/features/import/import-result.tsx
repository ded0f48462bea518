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

// Both links replace this screen: once payments are linked or edited, its Undo would revert only a part.
export function ImportResult({
  title,
  plan,
  isUndoing,
  onUndo,
}: ImportResultProps): ReactElement {
  const hasRecords = countPlannedRecords(plan) > 0;
  const footer = (
    <>
      {hasRecords && (
        <Button
          variant="text"
          icon={Undo2}
          label="Undo import"
          isBusy={isUndoing}
          onPress={onUndo}
        />
      )}
      <Button variant="secondary" label="Done" onPress={closeScreen} />
    </>
  );

  return (
    <FormScreen title={title} footer={footer}>
      {hasRecords && <PlanSummary label="Imported" plan={plan} />}
      {plan.schedules.length > 0 ? (
        <NoticeCard
          icon={CalendarSearch}
          color={accentColors.teal}
          title="Your bills are planned"
          message="They now appear in your timeline from their next due dates."
        >
          <Button
            label="View all bills"
            isDisabled={isUndoing}
            onPress={() => router.replace(ALL_BILLS_ROUTE)}
          />
        </NoticeCard>
      ) : (
        <NoticeCard
          icon={CalendarSearch}
          color={accentColors.teal}
          title="Next, plan what’s ahead"
          message="Dueline can spot the regular payments in your history and turn each into a bill."
        >
          <Button
            label="Find my bills"
            isDisabled={isUndoing}
            onPress={() => router.replace(FIND_BILLS_ROUTE)}
          />
        </NoticeCard>
      )}
      <PlanNotes plan={plan} />
    </FormScreen>
  );
}
