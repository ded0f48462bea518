import Coins from 'lucide-react-native/icons/coins';
import Shapes from 'lucide-react-native/icons/shapes';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/badge';
import { ListGroup } from '../../components/list-group';
import { ListRow } from '../../components/list-row';
import { SectionHeader } from '../../components/section-header';
import { accentColors } from '../../theme';

const SEARCHED_FIELDS = [
  {
    label: 'Name',
    subtitle: 'Any part of it, with or without accents',
    icon: Type,
    color: accentColors.blue,
  },
  {
    label: 'Amount',
    subtitle: 'Just the digits you remember',
    icon: Coins,
    color: accentColors.amber,
  },
  {
    label: 'Note',
    subtitle: 'Anything you wrote down',
    icon: StickyNote,
    color: accentColors.teal,
  },
  {
    label: 'Category',
    subtitle: 'Its subcategories are included',
    icon: Shapes,
    color: accentColors.violet,
  },
];

/** Shown before there is any text or filter. */
export function SearchIntro(): ReactElement {
  return (
    <View>
      <SectionHeader title="Find a bill or payment by" />
      <ListGroup footer="Or choose a filter above to browse without typing.">
        {SEARCHED_FIELDS.map(({ icon, color, ...rowProps }) => (
          <ListRow
            key={rowProps.label}
            leading={<Badge icon={icon} color={color} />}
            {...rowProps}
          />
        ))}
      </ListGroup>
    </View>
  );
}
