import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NotFoundScreen } from '../src/features/app-shell/not-found-screen';
import { BreakdownScreen } from '../src/features/insights/breakdown-screen';
import { parseFilterParameters } from '../src/lib/insights/filter';
import { getRangeUnit } from '../src/lib/insights/intervals';

export default function BreakdownRoute(): ReactElement {
  const filter = parseFilterParameters(useLocalSearchParams());
  if (!filter || !getRangeUnit(filter)) return <NotFoundScreen />;
  // A link can change the parameters of the open route, which must then start afresh.
  return (
    <BreakdownScreen key={JSON.stringify(filter)} initialFilter={filter} />
  );
}
