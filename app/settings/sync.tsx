import type { ReactElement } from 'react';
import { SyncScreen } from '../../src/features/sync/sync-screen';

export default function SyncRoute(): ReactElement {
  return <SyncScreen />;
}
