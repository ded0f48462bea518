import type { ReactElement } from 'react';
import { ImportScreen } from '../src/features/import/import-screen';

export default function ImportRoute(): ReactElement {
  return <ImportScreen />;
}
