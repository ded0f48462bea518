import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { WindowOverlay } from '../../components/window-overlay';
import { useAppStatus } from '../../stores/device-store';
import { ServicesContext, useServices } from '../../stores/services-context';
import { useSettings, useSettingsStore } from '../../stores/settings-store';
import { AppLockStoreContext, createAppLockStore } from './app-lock-store';
import {
  createLockAwareDialogs,
  createLockAwareFiles,
} from './lock-aware-services';
import { LockScreen } from './lock-screen';
import { PrivacyOverlay } from './privacy-overlay';

type AppLockGateProps = {
  /** Not mounted until the first unlock. After that a lock only covers it, so an editor keeps its draft. */
  children: ReactNode;
  /** Not mounted while the app is covered, because a later window overlay is drawn above an earlier one. */
  toastHost: ReactNode;
};

/** Covers the app while it is locked, and in the app switcher when the lock or Privacy mode is on. */
export function AppLockGate({
  children,
  toastHost,
}: AppLockGateProps): ReactElement {
  const services = useServices();
  const settingsStore = useSettingsStore();
  const [store] = useState(() =>
    createAppLockStore(
      services,
      () => settingsStore.getState().settings.isAppLockEnabled,
    ),
  );
  const lockAwareServices = useMemo(
    () => ({
      ...services,
      dialogs: createLockAwareDialogs(services.dialogs, store),
      files: createLockAwareFiles(services.files, store),
    }),
    [services, store],
  );
  const { isLocked, hasBeenUnlocked, watchAppStatus } = useStore(store);
  const isPrivate = useSettings(
    (settings) => settings.isAppLockEnabled || settings.quickEntryPrivate,
  );
  const isActive = useAppStatus() === 'active';
  const isCovered = isLocked || (isPrivate && !isActive);

  useEffect(() => watchAppStatus(), [watchAppStatus]);

  useEffect(() => {
    if (!isLocked) return;
    // The keyboard is a window above every overlay, and a screen that a link opens can raise it again.
    Keyboard.dismiss();
    const subscription = Keyboard.addListener('keyboardWillShow', () =>
      Keyboard.dismiss(),
    );
    return () => subscription.remove();
  }, [isLocked]);

  return (
    <AppLockStoreContext value={store}>
      <View collapsable={false} aria-hidden={isLocked} style={styles.fill}>
        <ServicesContext value={lockAwareServices}>
          {hasBeenUnlocked && children}
        </ServicesContext>
      </View>
      {!isCovered && toastHost}
      {isCovered && (
        <WindowOverlay isModal>
          {isLocked && isActive ? <LockScreen /> : <PrivacyOverlay />}
        </WindowOverlay>
      )}
    </AppLockStoreContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
