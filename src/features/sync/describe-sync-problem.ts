import type { SyncProblem } from '../../sync/sync-status';

export type SyncProblemText = {
  /** Fits the subtitle of a row. */
  title: string;
  /** The cause, and what to do about it. */
  message: string;
};

const UNEXPECTED_TEXT: SyncProblemText = {
  title: 'Couldn’t sync',
  message:
    'iCloud didn’t accept everything. Your changes are safe on this device, and Dueline will try again.',
};

const TEXT_BY_REASON: Record<SyncProblem['reason'], SyncProblemText> = {
  offline: {
    title: 'Waiting for connection',
    message:
      'Your changes are safe on this device and will sync once you’re back online.',
  },
  signedOut: {
    title: 'Sign in to iCloud to sync',
    message:
      'Open the Settings app and sign in to your Apple Account, then turn on iCloud sync here.',
  },
  accountUnavailable: {
    title: 'iCloud isn’t available',
    message:
      'Check your Apple Account and any restrictions in the Settings app. Your changes are safe on this device.',
  },
  quotaFull: {
    title: 'iCloud storage is full',
    message:
      'Your changes are safe on this device. Free up iCloud space in the Settings app, and they will sync.',
  },
  rateLimited: {
    title: 'iCloud is busy',
    message:
      'Your changes are safe on this device. Dueline will try again shortly.',
  },
  accountChanged: {
    title: 'Paused: iCloud account changed',
    message:
      'This device last synced with a different iCloud account. Choose what happens to the bills and payments on it.',
  },
  cloudCopyRemoved: {
    title: 'Paused: iCloud data was removed',
    message:
      'Dueline’s data was deleted from iCloud, on another device or in the Settings app. This device still has its copy.',
  },
  storageFailed: {
    title: 'Couldn’t save on this device',
    message:
      'Nothing was lost. Check that this device has free space, then try again.',
  },
  limitExceeded: UNEXPECTED_TEXT,
  tokenExpired: UNEXPECTED_TEXT,
  zoneMissing: UNEXPECTED_TEXT,
  unexpected: UNEXPECTED_TEXT,
};

export function describeSyncProblem({ reason }: SyncProblem): SyncProblemText {
  return TEXT_BY_REASON[reason];
}
