import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EntryEditorScreen } from '../../src/features/entry-editor/entry-editor-screen';
import { parseEntryParameters } from '../../src/lib/forms/entry-parameters';

export default function EntryEditorRoute(): ReactElement {
  const parameters = parseEntryParameters(useLocalSearchParams());
  return <EntryEditorScreen {...parameters} />;
}
