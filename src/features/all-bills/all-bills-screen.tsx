import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/empty-state';
import { IconButton } from '../../components/icon-button';
import { QueryContent } from '../../components/query-content';
import { Screen } from '../../components/screen';
import { getEntryEditorRoute, getPlanEditorRoute } from '../../lib/routes';
import { useScheduleGroups } from '../../queries/schedule-groups';
import { useServices } from '../../stores/services-context';
import { FindBillsRow } from './find-bills-row';
import { ScheduleList } from './schedule-list';

const ADD_BILL_ACTION = {
  label: 'Add bill',
  onPress: () => router.push(getEntryEditorRoute({ repeat: 'monthly' })),
};
const ADD_PLAN_ACTION = {
  label: 'Add installment plan',
  onPress: () => router.push(getPlanEditorRoute()),
};

export function AllBillsScreen(): ReactElement {
  const { dialogs } = useServices();
  const query = useScheduleGroups();

  async function showAddMenu(): Promise<void> {
    const action = await dialogs.showActionSheet({
      options: [ADD_BILL_ACTION, ADD_PLAN_ACTION].map((value) => ({
        label: value.label,
        value,
      })),
    });
    action?.onPress();
  }

  return (
    <Screen
      title="All bills"
      isScrollable={false}
      headerRight={<IconButton icon={Plus} label="Add" onPress={showAddMenu} />}
    >
      <QueryContent
        query={query}
        isFullScreen
        hasHero
        isEmpty={({ groups }) => groups.length === 0}
        emptyState={
          <>
            <EmptyState
              icon={ReceiptText}
              title="No bills yet"
              message="Add what you pay regularly to see what it all costs, by the month and by the year."
              action={ADD_BILL_ACTION}
              secondaryAction={ADD_PLAN_ACTION}
            />
            <FindBillsRow />
          </>
        }
      >
        {(scheduleGroups) => <ScheduleList {...scheduleGroups} />}
      </QueryContent>
    </Screen>
  );
}
