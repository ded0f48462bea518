import type { ReactElement } from 'react';
import { BackupScreen } from '../../src/features/backup/backup-screen';

export default function BackupRoute(): ReactElement {
  return <BackupScreen />;
}
