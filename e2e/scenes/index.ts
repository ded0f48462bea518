import { EDITOR_SCENES } from './editor-scenes';
import { HOME_SCENES } from './home-scenes';
import { INSIGHTS_SCENES } from './insights-scenes';
import type { Scene } from './scene';
import { SETTINGS_SCENES } from './settings-scenes';

const SCENES = [
  ...HOME_SCENES,
  ...EDITOR_SCENES,
  ...INSIGHTS_SCENES,
  ...SETTINGS_SCENES,
];

/** The scenes whose name starts with one of `prefixes`, or all of them. */
export function listScenes(prefixes: readonly string[]): Scene[] {
  return SCENES.filter(
    ({ name }) =>
      prefixes.length === 0 ||
      prefixes.some((prefix) => name.startsWith(prefix)),
  );
}
