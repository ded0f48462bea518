import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { parseOccurrenceKey } from '../../src/features/occurrence/occurrence-routes';
import { OccurrenceSheet } from '../../src/features/occurrence/occurrence-sheet';

export default function OccurrenceRoute(): ReactElement {
  const occurrenceKey = parseOccurrenceKey(useLocalSearchParams());
  // A link can change the parameters of the open route, which must then drop what was entered.
  return (
    <OccurrenceSheet
      key={JSON.stringify(occurrenceKey)}
      occurrenceKey={occurrenceKey}
    />
  );
}
