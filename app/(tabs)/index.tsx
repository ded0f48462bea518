import type { ReactElement } from 'react';
import { TabScreen } from '../../src/components/screen';

export default function OverviewRoute(): ReactElement {
  return <TabScreen title="Overview">{null}</TabScreen>;
}
