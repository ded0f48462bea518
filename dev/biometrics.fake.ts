import type {
  AuthenticationMethod,
  AuthenticationResult,
  Biometrics,
} from '../src/services/biometrics';
import type { FakeAppState } from './app-state.fake';

export type FakeBiometrics = Biometrics & {
  method: AuthenticationMethod;
  /** The result of every prompt, unless `method` is `none`. */
  result: AuthenticationResult;
  promptMessages: string[];
};

export function createFakeBiometrics(appState: FakeAppState): FakeBiometrics {
  const biometrics: FakeBiometrics = {
    method: 'faceId',
    result: { ok: true },
    promptMessages: [],
    getMethod: async () => biometrics.method,
    async authenticate(promptMessage) {
      if (biometrics.method === 'none')
        return { ok: false, reason: 'unavailable' };
      biometrics.promptMessages.push(promptMessage);
      // The system prompt makes the app inactive, and a lock must not prompt again because of that.
      appState.setStatus('inactive');
      await Promise.resolve();
      appState.setStatus('active');
      return biometrics.result;
    },
  };
  return biometrics;
}
