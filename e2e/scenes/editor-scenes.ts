import type { Scene } from './scene';

export const EDITOR_SCENES: Scene[] = [
  {
    name: 'editors',
    options: { data: 'sample', url: '/edit/entry' },
    run: ({ capture }) => capture('start'),
  },
];
