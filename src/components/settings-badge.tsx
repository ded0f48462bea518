import type { ReactElement } from 'react';
import { accentColors } from '../theme';
import { Badge } from './badge';
import type { IconComponent } from './icon';

type SettingsBadgeProps = {
  icon: IconComponent;
  color: keyof typeof accentColors;
};

export function SettingsBadge({
  icon,
  color,
}: SettingsBadgeProps): ReactElement {
  return <Badge shape="square" icon={icon} color={accentColors[color]} />;
}
