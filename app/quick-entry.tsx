import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { QuickEntryScreen } from '../src/features/quick-entry/quick-entry-screen';

export default function QuickEntryRoute(): ReactElement {
  const { origin } = useLocalSearchParams();
  return <QuickEntryScreen isOpenedExternally={origin !== 'app'} />;
}
