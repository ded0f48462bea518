import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type ColorToken, sizes } from '../theme';
import { useTheme } from './use-theme';

/** The default export of `lucide-react-native/icons/<name>`. */
export type IconComponent = LucideIcon;

type IconProps = {
  icon: IconComponent;
  color?: ColorToken;
  size?: number;
  strokeWidth?: number;
};

/** Decorative: the control or text beside it carries the label. */
export function Icon({
  icon: Glyph,
  color = 'text',
  size = sizes.icon,
  strokeWidth = 2,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
