import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_ICONS } from '../../components/category-icons';
import { Icon } from '../../components/icon';
import { ListGroup } from '../../components/list-group';
import { Touchable } from '../../components/touchable';
import { useTheme } from '../../components/use-theme';
import {
  accentColors,
  getAccentForeground,
  getAccentTint,
  radii,
  sizes,
  spacing,
} from '../../theme';

type GridProps = { value: string; onChange: (value: string) => void };

const COLOR_OPTIONS = Object.entries(accentColors).map(([name, color]) => ({
  label: name.charAt(0).toUpperCase() + name.slice(1),
  color,
}));

function RadioGrid({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <ListGroup title={title}>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {children}
      </View>
    </ListGroup>
  );
}

export const ColorGrid = memo(function ColorGrid({
  value,
  onChange,
}: GridProps): ReactElement {
  const { scheme } = useTheme();
  return (
    <RadioGrid title="Color">
      {COLOR_OPTIONS.map(({ label, color }) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={label}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={[styles.cell, styles.colorCell]}
        >
          <View
            style={[
              styles.circle,
              { backgroundColor: getAccentForeground(color, scheme) },
            ]}
          >
            {color === value && (
              <Icon icon={Check} color="onPrimary" strokeWidth={3} />
            )}
          </View>
        </Touchable>
      ))}
    </RadioGrid>
  );
});

export const IconGrid = memo(function IconGrid({
  value,
  onChange,
  color,
}: GridProps & { color: string }): ReactElement {
  const { colors, scheme } = useTheme();
  const accentColor = getAccentForeground(color, scheme);
  const selectedStyle = {
    backgroundColor: getAccentTint(color),
    borderColor: accentColor,
    borderWidth: 2,
  };
  return (
    <RadioGrid title="Icon">
      {CATEGORY_ICONS.map(({ key, label, icon: Glyph }) => (
        <Touchable
          key={key}
          role="radio"
          aria-label={`${label} icon`}
          aria-checked={key === value}
          onPress={() => onChange(key)}
          style={[styles.cell, styles.iconCell]}
        >
          <View style={[styles.circle, key === value && selectedStyle]}>
            <Glyph
              size={sizes.icon}
              color={key === value ? accentColor : colors.textSecondary}
            />
          </View>
        </Touchable>
      ))}
    </RadioGrid>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  cell: { height: 50, alignItems: 'center', justifyContent: 'center' },
  colorCell: { width: '20%' },
  iconCell: { width: '16.66%' },
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
