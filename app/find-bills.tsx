import type { ReactElement } from 'react';
import { FindBillsScreen } from '../src/features/find-bills/find-bills-screen';

export default function FindBillsRoute(): ReactElement {
  return <FindBillsScreen />;
}
