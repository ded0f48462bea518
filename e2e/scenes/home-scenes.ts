import type { Scene } from './scene';

export const HOME_SCENES: Scene[] = [
  {
    name: 'home',
    options: { data: 'sample', url: '/' },
    run: ({ capture }) => capture('start'),
  },
];
