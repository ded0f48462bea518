import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { parseOccurrenceKey } from '../../src/features/occurrence/occurrence-routes';
import { OverrideEditor } from '../../src/features/occurrence/override-editor';

export default function OverrideEditorRoute(): ReactElement {
  const { amountText, ...parameters } = useLocalSearchParams();
  const occurrenceKey = parseOccurrenceKey(parameters);
  // A link can change the parameters of the open route, which must then drop what was entered.
  return (
    <OverrideEditor
      key={JSON.stringify(occurrenceKey)}
      occurrenceKey={occurrenceKey}
      amountText={amountText?.toString()}
    />
  );
}
