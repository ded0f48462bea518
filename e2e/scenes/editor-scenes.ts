import { ENTRY_EDITOR_SCENES } from './entry-editor-scenes';
import { PLAN_EDITOR_SCENES } from './plan-editor-scenes';
import type { Scene } from './scene';
import { SCHEDULE_SCENES } from './schedule-scenes';

export const EDITOR_SCENES: Scene[] = [
  ...ENTRY_EDITOR_SCENES,
  ...PLAN_EDITOR_SCENES,
  ...SCHEDULE_SCENES,
];
