import type { ReactElement } from 'react';
import { TabScreen } from '../../src/components/screen';

export default function TimelineRoute(): ReactElement {
  return <TabScreen title="Timeline">{null}</TabScreen>;
}
