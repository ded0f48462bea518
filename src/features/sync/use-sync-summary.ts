import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudSync from 'lucide-react-native/icons/cloud-sync';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { IconComponent } from '../../components/icon';
import { useFormatter } from '../../components/use-formatter';
import type { Formatter } from '../../lib/formatting';
import { useSyncStatus } from '../../stores/sync-store';
import type { SyncProblem, SyncProgress } from '../../sync/sync-status';
import { accentColors } from '../../theme';
import { describeSyncProblem } from './describe-sync-problem';

export type SyncSummary = {
  title: string;
  message: string;
  icon: IconComponent;
  color: string;
  /** True when sync does not recover without the person. */
  needsAttention?: boolean;
  /** 0 to 1, during an upload. */
  ratio?: number;
};

const OFF_SUMMARY: SyncSummary = {
  title: 'Only on this device',
  message:
    'Turn on sync to have your bills and payments on your other devices too.',
  icon: Cloud,
  color: accentColors.slate,
};

const CONNECTING_SUMMARY: SyncSummary = {
  title: 'Checking iCloud…',
  message: 'Looking for changes from your other devices.',
  icon: CloudSync,
  color: accentColors.teal,
};

const SYNCED_SUMMARY: SyncSummary = {
  title: 'Up to date',
  message: 'This device and iCloud have the same bills and payments.',
  icon: CloudCheck,
  color: accentColors.green,
};

function summarizeProblem(problem: SyncProblem): SyncSummary {
  const text = describeSyncProblem(problem);
  return problem.reason === 'offline' || problem.reason === 'rateLimited'
    ? { ...text, icon: CloudOff, color: accentColors.slate }
    : {
        ...text,
        icon: CloudAlert,
        color: accentColors.orange,
        needsAttention: true,
      };
}

function summarizeTransfer(
  progress: Exclude<SyncProgress, { step: 'connecting' }>,
  { formatCount, formatNumber }: Formatter,
): SyncSummary {
  const common = {
    message:
      'You can keep using Dueline. If you leave, sync picks up where it stopped.',
    color: accentColors.teal,
  };
  if (progress.step === 'pulling') {
    const title = `Downloaded ${formatCount(progress.recordCount, 'item')}…`;
    return { ...common, title, icon: CloudDownload };
  }
  const { recordCount, totalCount } = progress;
  return {
    ...common,
    title:
      recordCount === 0
        ? `Uploading ${formatCount(totalCount, 'item')}…`
        : `Uploaded ${formatNumber(recordCount)} of ${formatNumber(totalCount)}…`,
    icon: CloudUpload,
    ratio: recordCount / totalCount,
  };
}

/** The sync status in the person's words. */
export function useSyncSummary(): SyncSummary {
  const formatter = useFormatter();
  const { isEnabled, progress, problem, lastSyncedAt, unreadableCount } =
    useSyncStatus();

  if (progress && progress.step !== 'connecting' && isEnabled) {
    // A retry that has transferred nothing yet will probably fail again, so its problem stays on screen.
    if (!problem || progress.recordCount > 0)
      return summarizeTransfer(progress, formatter);
  }
  if (problem && (isEnabled || problem.reason === 'signedOut')) {
    return summarizeProblem(problem);
  }
  if (!isEnabled) return progress ? CONNECTING_SUMMARY : OFF_SUMMARY;
  // A routine check finds nothing most of the time, so it does not replace "Up to date".
  if (lastSyncedAt === null) return CONNECTING_SUMMARY;
  if (unreadableCount === 0) return SYNCED_SUMMARY;
  return {
    title: 'Update Dueline to sync everything',
    message: `This version can’t read ${formatter.formatCount(unreadableCount, 'item')} in iCloud. Nothing is lost, and the rest is up to date.`,
    icon: CloudAlert,
    color: accentColors.amber,
    needsAttention: true,
  };
}
