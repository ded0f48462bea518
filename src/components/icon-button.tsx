import type { ReactElement } from 'react';
import { type PressableProps, StyleSheet } from 'react-native';
import { type ColorToken, radii, sizes } from '../theme';
import { Icon, type IconComponent } from './icon';
import { Touchable } from './touchable';
import { useTheme } from './use-theme';

type IconButtonVariant = 'muted' | 'primary' | 'plain' | 'subtle';

type IconButtonProps = Omit<
  PressableProps,
  'children' | 'style' | 'disabled' | 'onPress'
> & {
  icon: IconComponent;
  /** Read by VoiceOver. */
  label: string;
  onPress?: () => void;
  variant?: IconButtonVariant;
  isDisabled?: boolean;
};

const COLORS_BY_VARIANT: Record<
  IconButtonVariant,
  { background?: ColorToken; foreground: ColorToken }
> = {
  muted: { background: 'surfaceMuted', foreground: 'text' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  plain: { foreground: 'text' },
  subtle: { foreground: 'textSecondary' },
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'muted',
  isDisabled = false,
  ...props
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = COLORS_BY_VARIANT[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress?.()}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
      ]}
      {...props}
    >
      <Icon icon={icon} color={foreground} strokeWidth={2.3} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
