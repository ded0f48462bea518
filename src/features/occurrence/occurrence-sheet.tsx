import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '../../components/button';
import { QueryContent } from '../../components/query-content';
import { Sheet } from '../../components/sheet';
import type { OccurrenceView } from '../../db/occurrence-view';
import type { OccurrenceKey } from '../../db/occurrences';
import { getScheduleRoute } from '../../lib/routes';
import { useOccurrenceView } from '../../queries/occurrence-view';
import { getScheduleNoun } from '../entries/entry-labels';
import { OccurrenceNotFound } from './occurrence-not-found';
import { OccurrenceHeading } from './occurrence-heading';
import { PaymentForm } from './payment-form';
import { PaidSummary, SkippedSummary } from './settled-summaries';

function OccurrenceContent({ view }: { view: OccurrenceView }): ReactElement {
  const { occurrence, payment } = view;
  if (payment) return <PaidSummary payment={payment} />;
  if (occurrence.state === 'skipped') {
    return <SkippedSummary occurrence={occurrence} />;
  }
  return <PaymentForm detail={view} />;
}

export function OccurrenceSheet({
  occurrenceKey,
}: {
  occurrenceKey: OccurrenceKey | null;
}): ReactElement {
  const query = useOccurrenceView(occurrenceKey);
  const occurrence = query.data?.occurrence;

  return (
    <Sheet
      header={
        occurrence ? <OccurrenceHeading occurrence={occurrence} /> : <></>
      }
    >
      <QueryContent query={query} rowCount={5}>
        {(view) =>
          view ? <OccurrenceContent view={view} /> : <OccurrenceNotFound />
        }
      </QueryContent>
      {occurrence && (
        <Button
          variant="text"
          label={`View ${getScheduleNoun(occurrence.schedule)}`}
          // This returns to the schedule when the sheet was opened from it.
          onPress={() =>
            router.dismissTo(getScheduleRoute(occurrence.schedule.id))
          }
        />
      )}
    </Sheet>
  );
}
