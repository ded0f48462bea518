/** Starts no timer for a `milliseconds` of 0, so it also resolves under fake timers. */
export async function waitForDelay(milliseconds: number): Promise<void> {
  if (milliseconds === 0) return;
  await new Promise((resolve) => setTimeout(resolve, milliseconds));
}
