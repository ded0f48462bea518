import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Category } from '../lib/records';
import { getAccentForeground, getAccentTint, radii } from '../theme';
import { getCategoryIcon } from './category-icons';
import type { IconComponent } from './icon';
import { useTheme } from './use-theme';

type BadgeProps = {
  icon: IconComponent;
  /** `#RRGGBB`: a category's colour or one of `accentColors`. */
  color: string;
  /** `square` is the settings style. */
  shape?: 'round' | 'square';
  /** Defaults to 40 when round and 32 when square. */
  size?: number;
};

/** An icon on a tint of its colour. */
export function Badge({
  icon: Glyph,
  color,
  shape = 'round',
  size = shape === 'round' ? 40 : 32,
}: BadgeProps): ReactElement {
  const { scheme } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        {
          width: size,
          height: size,
          borderRadius: shape === 'round' ? radii.full : size * 0.3,
          backgroundColor: getAccentTint(color),
        },
      ]}
    >
      <Glyph
        color={getAccentForeground(color, scheme)}
        size={Math.max(18, size / 2)}
      />
    </View>
  );
}

type CategoryBadgeProps = {
  category: Pick<Category, 'icon' | 'color'>;
  size?: number;
};

export function CategoryBadge({
  category,
  size,
}: CategoryBadgeProps): ReactElement {
  return (
    <Badge
      icon={getCategoryIcon(category.icon)}
      color={category.color}
      size={size}
    />
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
