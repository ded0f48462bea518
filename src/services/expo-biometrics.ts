import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  type LocalAuthenticationError,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import type { Biometrics } from './biometrics';

const CANCELLATION_ERRORS: readonly LocalAuthenticationError[] = [
  'user_cancel',
  'app_cancel',
  'system_cancel',
];

export const expoBiometrics: Biometrics = {
  async getMethod() {
    const level = await getEnrolledLevelAsync();
    if (level === SecurityLevel.NONE) return 'none';
    if (level === SecurityLevel.SECRET) return 'passcode';
    const types = await supportedAuthenticationTypesAsync();
    return types.includes(AuthenticationType.FACIAL_RECOGNITION)
      ? 'faceId'
      : 'touchId';
  },

  async authenticate(promptMessage) {
    const result = await authenticateAsync({ promptMessage });
    if (result.success) return { ok: true };
    // With the passcode fallback, only a missing passcode makes authentication impossible.
    if (result.error === 'passcode_not_set') {
      return { ok: false, reason: 'unavailable' };
    }
    const isCancelled = CANCELLATION_ERRORS.includes(result.error);
    return { ok: false, reason: isCancelled ? 'cancelled' : 'failed' };
  },
};
