import type { ReactElement } from 'react';
import { TabScreen } from '../../src/components/screen';

export default function InsightsRoute(): ReactElement {
  return <TabScreen title="Insights">{null}</TabScreen>;
}
