/** `none` means that the device has no passcode, so it cannot authenticate at all. */
export type AuthenticationMethod = 'faceId' | 'touchId' | 'passcode' | 'none';

export type AuthenticationResult =
  { ok: true } | { ok: false; reason: 'cancelled' | 'failed' | 'unavailable' };

export type Biometrics = {
  getMethod(): Promise<AuthenticationMethod>;
  /** Falls back to the device passcode. The app is `inactive` while the prompt is shown. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
};
