import type { ReactElement } from 'react';
import { AboutScreen } from '../../src/features/settings/about-screen';

export default function AboutRoute(): ReactElement {
  return <AboutScreen />;
}
