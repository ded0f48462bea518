import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import DatabaseIcon from 'lucide-react-native/icons/database';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { EmptyState } from '../../components/empty-state';
import { FatalErrorFrame } from './fatal-error-frame';
import type { StartupFailureReason } from './start-app';

const CONTENT: Record<
  StartupFailureReason,
  ComponentProps<typeof EmptyState>
> = {
  newerVersion: {
    icon: CircleArrowUp,
    title: 'Update Dueline',
    message:
      'A newer version of Dueline saved your bills. They’re safe and unchanged. Get the update from the App Store to open them.',
  },
  unreadable: {
    icon: DatabaseIcon,
    tone: 'danger',
    title: 'Couldn’t open your bills',
    message:
      'Nothing has been changed or deleted. Free up some storage or restart your device, then try again. Deleting the app would delete your bills.',
  },
};

type StartupErrorScreenProps = {
  reason: StartupFailureReason;
  onRetry: () => Promise<void>;
};

export function StartupErrorScreen({
  reason,
  onRetry,
}: StartupErrorScreenProps): ReactElement {
  const [isRetrying, setIsRetrying] = useState(false);

  async function retryStartup(): Promise<void> {
    if (isRetrying) return;
    setIsRetrying(true);
    await onRetry();
    setIsRetrying(false);
  }

  return (
    <FatalErrorFrame>
      <EmptyState
        {...CONTENT[reason]}
        action={{
          label: isRetrying ? 'Opening…' : 'Try again',
          onPress: retryStartup,
        }}
      />
    </FatalErrorFrame>
  );
}
