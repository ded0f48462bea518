import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RestoreScreen } from '../../src/features/backup/restore-screen';

export default function RestoreRoute(): ReactElement {
  const { name } = useLocalSearchParams();
  return <RestoreScreen automaticBackupName={name ? String(name) : null} />;
}
