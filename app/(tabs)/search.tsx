import type { ReactElement } from 'react';
import { TabScreen } from '../../src/components/screen';

export default function SearchRoute(): ReactElement {
  return <TabScreen title="Search">{null}</TabScreen>;
}
