import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/icon-button';
import { isOneOff } from '../../lib/schedules/descriptions';
import type { Ledger } from '../../lib/schedules/ledger';
import { findPendingPause } from '../../lib/schedules/pauses';
import { getScheduleStatus } from '../../lib/schedules/schedule-progress';
import type { ActionSheetOption } from '../../services/dialogs';
import { useToday } from '../../stores/device-store';
import { useServices } from '../../stores/services-context';
import { getPauseRoute, getScheduleEditorRoute } from './routes';
import { useScheduleActions } from './use-schedule-actions';

type MenuOption = ActionSheetOption<() => unknown>;

export function ScheduleMenuButton({
  ledger,
}: {
  ledger: Ledger;
}): ReactElement {
  const today = useToday();
  const { dialogs } = useServices();
  const actions = useScheduleActions(ledger);
  const { schedule } = ledger;
  const status = getScheduleStatus(ledger, today);

  function listPauseOptions(): MenuOption[] {
    if (status === 'archived' || status === 'completed') return [];
    if (findPendingPause(schedule, today)) {
      const label = status === 'paused' ? 'Resume' : 'Cancel pause';
      return [{ label, value: actions.resumePayments }];
    }
    if (isOneOff(schedule)) return [];
    return [
      { label: 'Pause', value: () => router.push(getPauseRoute(schedule.id)) },
    ];
  }

  async function showMenu(): Promise<void> {
    const options: MenuOption[] = [
      {
        label: 'Edit',
        value: () => router.push(getScheduleEditorRoute(schedule)),
      },
      ...listPauseOptions(),
      status === 'archived'
        ? { label: 'Unarchive', value: actions.unarchivePayments }
        : { label: 'Archive', value: actions.archivePayments },
      { label: 'Delete', value: actions.confirmDeletion, isDestructive: true },
    ];
    const runAction = await dialogs.showActionSheet({
      title: schedule.name,
      options,
    });
    runAction?.();
  }

  return <IconButton icon={Ellipsis} label="More" onPress={showMenu} />;
}
