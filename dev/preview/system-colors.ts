import { useTheme } from '../../src/components/use-theme';

/** The colours of iOS's own views, which are not part of the app's theme. */
const SYSTEM_COLORS = {
  light: {
    material: '#F4F4F5',
    pressed: '#DCDCDF',
    separator: '#CFCFD3',
    label: '#000000',
    secondaryLabel: '#636366',
    tint: '#0062D6',
    destructive: '#D70015',
  },
  dark: {
    material: '#2A2A2C',
    pressed: '#414144',
    separator: '#48484B',
    label: '#FFFFFF',
    secondaryLabel: '#AEAEB2',
    tint: '#4DA3FF',
    destructive: '#FF6961',
  },
};

export function useSystemColors(): typeof SYSTEM_COLORS.light {
  return SYSTEM_COLORS[useTheme().scheme];
}
