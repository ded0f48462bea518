import type { Scene } from './scene';

export const SETTINGS_SCENES: Scene[] = [
  {
    name: 'settings',
    options: { data: 'sample', url: '/settings' },
    run: ({ capture }) => capture('start'),
  },
];
