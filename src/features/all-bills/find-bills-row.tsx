import { router } from 'expo-router';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactElement } from 'react';
import { Badge } from '../../components/badge';
import { EntryRow } from '../../components/entry-row';
import { FIND_BILLS_ROUTE } from '../../lib/routes';
import { accentColors } from '../../theme';

export function FindBillsRow(): ReactElement {
  return (
    <EntryRow
      variant="paid"
      leading={<Badge icon={ScanSearch} color={accentColors.green} />}
      title="Find my bills"
      subtitle="Spot repeats in your past payments"
      hasChevron
      onPress={() => router.push(FIND_BILLS_ROUTE)}
    />
  );
}
