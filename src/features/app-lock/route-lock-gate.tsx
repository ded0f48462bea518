import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppLock } from './app-lock-store';
import { LockScreen } from './lock-screen';

/**
 * A link can present a modal while the app is locked, and iOS draws it above the window overlay.
 * Its screen is not mounted until the unlock, so its header has no title and no actions either.
 */
export function RouteLockGate({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { isLocked } = useAppLock();
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!isLocked);
  if (!isLocked && !hasBeenUnlocked) setHasBeenUnlocked(true);

  return (
    <>
      {hasBeenUnlocked ? children : <View style={styles.placeholder} />}
      {isLocked && <LockScreen />}
    </>
  );
}

const styles = StyleSheet.create({
  // A sheet takes its height from its content.
  placeholder: { height: 480 },
});
