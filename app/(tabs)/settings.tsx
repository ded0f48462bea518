import type { ReactElement } from 'react';
import { SettingsScreen } from '../../src/features/settings/settings-screen';

export default function SettingsRoute(): ReactElement {
  return <SettingsScreen />;
}
