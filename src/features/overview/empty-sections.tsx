import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { Badge } from '../../components/badge';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { EntryRow } from '../../components/entry-row';
import { FIND_BILLS_ROUTE, getEntryEditorRoute } from '../../lib/routes';
import { accentColors } from '../../theme';

export function EmptyUpcomingCard({
  hasSchedules,
}: {
  hasSchedules: boolean;
}): ReactElement {
  return (
    <Card>
      <EntryRow
        variant="plain"
        leading={
          <Badge
            icon={hasSchedules ? CalendarCheck : CalendarPlus}
            color={accentColors.green}
          />
        }
        title="Nothing coming up"
        subtitle={
          hasSchedules
            ? 'Paused and finished bills are in All bills.'
            : 'Add what you pay regularly to see it here.'
        }
      />
      <Button
        label="Add bill"
        variant="secondary"
        size="compact"
        onPress={() => router.push(getEntryEditorRoute({ repeat: 'monthly' }))}
      />
      {!hasSchedules && (
        <Button
          label="Find my bills"
          variant="text"
          onPress={() => router.push(FIND_BILLS_ROUTE)}
        />
      )}
    </Card>
  );
}

export function EmptyPlansCard(): ReactElement {
  return (
    <Card>
      <EntryRow
        variant="plain"
        leading={<Badge icon={Layers} color={accentColors.slate} />}
        title="No plans in progress"
        subtitle="Follow a purchase or loan to the end."
      />
    </Card>
  );
}
