import type { ReactElement } from 'react';
import { TabScreen } from '../../src/components/screen';

export default function SettingsRoute(): ReactElement {
  return <TabScreen title="Settings">{null}</TabScreen>;
}
