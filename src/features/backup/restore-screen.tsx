import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/empty-state';
import { JobStatus } from '../../components/job-status';
import { Screen } from '../../components/screen';
import { MAX_BACKUP_MEGABYTES } from '../../lib/backup-format';
import { useShowToast } from '../../stores/toast-store';
import { RestorePreview } from './restore-preview';
import {
  type RefusalReason,
  type RestoreState,
  useRestore,
} from './use-restore';

const REFUSAL_TEXTS: Record<RefusalReason, { title: string; cause: string }> = {
  foreign: {
    title: 'Not a Dueline backup',
    cause:
      'Choose a file made with “Back up now”. For a spreadsheet, use Import CSV in Settings.',
  },
  truncated: {
    title: 'This backup is incomplete',
    cause:
      'The end of the file is missing. If it’s still downloading or copying, wait and choose it again.',
  },
  damaged: {
    title: 'This backup is damaged',
    cause: 'Part of the file was altered or can’t be read. Try another backup.',
  },
  newerVersion: {
    title: 'Update Dueline first',
    cause:
      'A newer version of Dueline made this backup. Get the update from the App Store, then try again.',
  },
  tooLarge: {
    title: 'This file is too large',
    cause: `Dueline restores backups of up to ${MAX_BACKUP_MEGABYTES} MB.`,
  },
  unreadable: {
    title: 'Couldn’t open this file',
    cause: 'It may have been moved or deleted, or isn’t downloaded yet.',
  },
};

const PROGRESS_TEXTS = {
  reading: { title: 'Checking the backup', message: 'Nothing changes yet.' },
  pulling: {
    title: 'Checking iCloud',
    message: 'Getting the latest from your other devices first.',
  },
  restoring: {
    title: 'Restoring',
    message: 'Keep Dueline open until this finishes.',
  },
};

type RestoreStatusProps = {
  state: Exclude<RestoreState, { step: 'previewing' }>;
  onChooseFile: () => void;
};

function RestoreStatus({
  state,
  onChooseFile,
}: RestoreStatusProps): ReactElement {
  switch (state.step) {
    case 'choosing':
      return (
        <EmptyState
          icon={ArchiveRestore}
          title="Restore a backup"
          message="Choose a Dueline backup file. You’ll see what’s in it before anything changes."
          action={{ label: 'Choose a file', onPress: onChooseFile }}
        />
      );
    case 'refused':
      return (
        <EmptyState
          icon={FileX}
          tone="danger"
          title={REFUSAL_TEXTS[state.reason].title}
          message={`${REFUSAL_TEXTS[state.reason].cause} Nothing was changed.`}
          action={{ label: 'Choose another file', onPress: onChooseFile }}
        />
      );
    case 'restored':
      return (
        <EmptyState
          icon={CircleCheck}
          title="Your data is back"
          message="What you had before is kept under Automatic backups."
          action={{
            label: 'Go to Overview',
            onPress: () => router.dismissTo('/'),
          }}
        />
      );
    default:
      return (
        <JobStatus {...PROGRESS_TEXTS[state.step]} progress={state.progress} />
      );
  }
}

export function RestoreScreen({
  automaticBackupName,
}: {
  automaticBackupName: string | null;
}): ReactElement {
  const { state, chooseFile, applyBackup } = useRestore(automaticBackupName);
  const showToast = useShowToast();
  usePreventRemove(state.step === 'pulling' || state.step === 'restoring', () =>
    showToast({ message: 'Wait for the restore to finish.', tone: 'error' }),
  );

  if (state.step === 'previewing') {
    return (
      <RestorePreview
        backup={state.backup}
        onConfirm={() => applyBackup(state.backup)}
      />
    );
  }
  return (
    <Screen title="Restore">
      <RestoreStatus state={state} onChooseFile={chooseFile} />
    </Screen>
  );
}
