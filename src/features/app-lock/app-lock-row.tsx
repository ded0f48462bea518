import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { SettingsBadge } from '../../components/settings-badge';
import { SwitchRow } from '../../components/switch';
import type { AuthenticationMethod } from '../../services/biometrics';
import { useAppStatus } from '../../stores/device-store';
import { useServices } from '../../stores/services-context';
import { useSettings, useUpdateSettings } from '../../stores/settings-store';
import { useShowToast } from '../../stores/toast-store';

const LABEL_BY_METHOD: Record<AuthenticationMethod, string> = {
  faceId: 'Lock with Face ID',
  touchId: 'Lock with Touch ID',
  passcode: 'Lock with passcode',
  none: 'Lock with passcode',
};

/** Read again when the app's status changes, since the person can change it in the system's Settings. */
function useAuthenticationMethod(): AuthenticationMethod {
  const { biometrics } = useServices();
  const appStatus = useAppStatus();
  const [method, setMethod] = useState<AuthenticationMethod>('faceId');
  useEffect(() => {
    // The method only selects a label, so a failure keeps the previous one.
    biometrics.getMethod().then(setMethod, () => undefined);
  }, [biometrics, appStatus]);
  return method;
}

export function AppLockRow(): ReactElement {
  const { biometrics, dialogs } = useServices();
  const isEnabled = useSettings((settings) => settings.isAppLockEnabled);
  const updateSettings = useUpdateSettings();
  const showToast = useShowToast();
  const method = useAuthenticationMethod();
  const isPromptingRef = useRef(false);

  async function changeLock(isAppLockEnabled: boolean): Promise<void> {
    if (isPromptingRef.current) return;
    isPromptingRef.current = true;
    const result = await biometrics
      .authenticate(isAppLockEnabled ? 'Turn on the lock' : 'Turn off the lock')
      .catch(() => ({ ok: false, reason: 'failed' }) as const);
    isPromptingRef.current = false;

    if (result.ok || (result.reason === 'unavailable' && !isAppLockEnabled)) {
      await updateSettings({ isAppLockEnabled });
    } else if (result.reason === 'unavailable') {
      await dialogs.showAlert({
        title: 'Set a passcode first',
        message:
          'The lock uses your device’s passcode. Set one in the Settings app, then try again.',
      });
    } else if (result.reason === 'failed') {
      showToast({
        message: 'Couldn’t confirm it’s you. The lock wasn’t changed.',
        tone: 'error',
      });
    }
  }

  return (
    <SwitchRow
      label={LABEL_BY_METHOD[method]}
      subtitle={
        isEnabled && method === 'none'
          ? 'Not locking: this device has no passcode'
          : undefined
      }
      leading={
        <SettingsBadge
          icon={method === 'faceId' ? ScanFace : LockKeyhole}
          color="green"
        />
      }
      isOn={isEnabled}
      onChange={changeLock}
    />
  );
}
