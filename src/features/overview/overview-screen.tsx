import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/icon-button';
import { QueryContent } from '../../components/query-content';
import { TabScreen } from '../../components/screen';
import { useIsAmountMasked } from '../../components/use-format-amount';
import { useFormatter } from '../../components/use-formatter';
import type { Overview } from '../../lib/overview';
import { getEntryEditorRoute, QUICK_ENTRY_ROUTE } from '../../lib/routes';
import { useOverview } from '../../queries/overview';
import { useToday } from '../../stores/device-store';
import { useServices } from '../../stores/services-context';
import { useUpdateSettings } from '../../stores/settings-store';
import { OverviewEmptyState } from './overview-empty-state';
import { OverviewList } from './overview-list';

function isEmpty({ hasSchedules, hasTransactions }: Overview): boolean {
  return !hasSchedules && !hasTransactions;
}

function MaskButton(): ReactElement {
  const { haptics } = useServices();
  const isMasked = useIsAmountMasked();
  const updateSettings = useUpdateSettings();

  function toggleMask(): void {
    haptics.playFeedback('selection');
    void updateSettings({ isAmountMasked: !isMasked });
  }

  return (
    <IconButton
      icon={isMasked ? EyeOff : Eye}
      label={isMasked ? 'Show amounts' : 'Hide amounts'}
      onPress={toggleMask}
    />
  );
}

function AddButton(): ReactElement {
  const { haptics } = useServices();

  function openQuickEntry(): void {
    haptics.playFeedback('impact');
    router.navigate(QUICK_ENTRY_ROUTE);
  }

  return (
    <IconButton
      icon={Plus}
      label="Add entry"
      variant="primary"
      onPress={() => router.navigate(getEntryEditorRoute())}
      onLongPress={openQuickEntry}
      accessibilityActions={[{ name: 'Quick Entry', label: 'Quick Entry' }]}
      onAccessibilityAction={openQuickEntry}
    />
  );
}

export function OverviewScreen(): ReactElement {
  const today = useToday();
  const { formatMonth } = useFormatter();
  const query = useOverview();
  const isMasked = useIsAmountMasked();
  // An empty app has nothing to hide, but a mask that is on must stay removable.
  const hasMaskButton = isMasked || !query.data || !isEmpty(query.data);

  return (
    <TabScreen
      title={formatMonth(today)}
      isScrollable={false}
      actions={
        <>
          {hasMaskButton && <MaskButton />}
          <AddButton />
        </>
      }
    >
      <QueryContent
        query={query}
        isFullScreen
        hasHero
        isEmpty={isEmpty}
        emptyState={<OverviewEmptyState />}
      >
        {(overview) => <OverviewList overview={overview} />}
      </QueryContent>
    </TabScreen>
  );
}
