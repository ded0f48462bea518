import { readFile } from 'node:fs/promises';
import type { Driver } from './driver';

/** Taps `buttonName` and returns the text of the file that it shares, which the preview downloads. */
export async function downloadFile(
  { page, tap }: Driver,
  buttonName: string,
): Promise<string> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(buttonName),
  ]);
  return readFile(await download.path(), 'utf8');
}
