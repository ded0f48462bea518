import type { ReactElement } from 'react';
import { SupportScreen } from '../../src/features/support/support-screen';

export default function SupportRoute(): ReactElement {
  return <SupportScreen />;
}
