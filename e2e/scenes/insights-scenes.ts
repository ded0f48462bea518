import type { Scene } from './scene';

export const INSIGHTS_SCENES: Scene[] = [
  {
    name: 'insights',
    options: { data: 'sample', url: '/insights' },
    run: ({ capture }) => capture('start'),
  },
];
