import type { Driver } from '../support/driver';
import type { OpenPreviewOptions } from '../support/open-preview';

export type SceneDriver = Driver & {
  /** Marks the current state, which the screenshot run saves and the accessibility test checks. */
  capture(stateName: string): Promise<void>;
};

/** One visit to a fresh preview. Loading costs far more than a step, so a scene passes through several states. */
export type Scene = {
  name: string;
  options?: OpenPreviewOptions;
  run(driver: SceneDriver): Promise<void>;
};
