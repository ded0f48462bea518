import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PlanEditorScreen } from '../../src/features/plan-editor/plan-editor-screen';
import { planParametersSchema } from '../../src/lib/forms/plan-input';

export default function PlanEditorRoute(): ReactElement {
  const parameters = planParametersSchema.parse(useLocalSearchParams());
  return <PlanEditorScreen {...parameters} />;
}
