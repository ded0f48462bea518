import type { ReactElement } from 'react';
import { DeleteDataScreen } from '../../src/features/settings/delete-data-screen';

export default function DeleteDataRoute(): ReactElement {
  return <DeleteDataScreen />;
}
