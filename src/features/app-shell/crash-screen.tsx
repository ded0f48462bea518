import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { ErrorState } from '../../components/error-state';
import { FatalErrorFrame } from './fatal-error-frame';

/** Shown when a screen throws while rendering. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <FatalErrorFrame>
      <ErrorState
        title="Something went wrong"
        message="Everything you saved is still here. If this keeps happening, close Dueline and open it again."
        onRetry={retry}
      />
    </FatalErrorFrame>
  );
}
