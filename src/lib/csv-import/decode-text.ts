import { TextDecoder } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';
import { scaleProgress, type SlicedTask } from '../sliced-task';
import { collectNonAsciiWords, MAX_ASCII_BYTE } from './encoding-sample';
import type { ImportTable } from './types';

export type DecodedText = Pick<ImportTable, 'legacyEncoding'> & {
  text: string;
};

const BYTES_PER_SLICE = 256 * 1024;
const SAMPLE_RADIUS = 2048;
// With fewer than four multi-byte characters, chardet ranks Latin-1 above valid UTF-8.
const SAMPLE_COPY_COUNT = 4;

/** chardet is too slow for a whole file, so it gets the bytes around the first one that is not ASCII. */
function* findDetectionSample(bytes: Uint8Array): SlicedTask<Uint8Array> {
  for (let index = 0; index < bytes.length; index += 1) {
    if (bytes[index]! > MAX_ASCII_BYTE) {
      // Both ends fall between characters.
      const start = Math.max(0, index - (index % 4) - SAMPLE_RADIUS);
      let end = index + SAMPLE_RADIUS;
      while (end > index + 4 && (bytes[end] ?? 0) > MAX_ASCII_BYTE) end -= 1;
      return bytes.subarray(start, end);
    }
    if ((index + 1) % BYTES_PER_SLICE === 0) yield index / bytes.length / 2;
  }
  return bytes.subarray(0, SAMPLE_RADIUS);
}

/** Returns null when `bytes` are not valid text. */
export function* decodeText(
  bytes: Uint8Array,
  encoding?: string,
): SlicedTask<DecodedText | null> {
  const sample = Array.from(yield* findDetectionSample(bytes));
  const label =
    encoding ??
    detect(Uint8Array.from(Array(SAMPLE_COPY_COUNT).fill(sample).flat()));
  if (label === null) return null;

  try {
    // A code page that the user chose wrongly must reach the preview, where they can change it.
    const decoder = new TextDecoder(label, { fatal: encoding === undefined });
    const parts: string[] = [];
    for (let start = 0; start < bytes.length; start += BYTES_PER_SLICE) {
      if (start > 0) yield 0.5 + start / bytes.length / 4;
      const slice = bytes.subarray(start, start + BYTES_PER_SLICE);
      parts.push(decoder.decode(slice, { stream: true }));
    }
    const text = parts.join('') + decoder.decode();
    if (/^(ascii|utf)/i.test(label)) return { text, legacyEncoding: null };

    const words = yield* scaleProgress(collectNonAsciiWords(bytes), 0.75, 1);
    return {
      text,
      legacyEncoding:
        words.length > 0 ? { name: decoder.encoding, sample: words } : null,
    };
  } catch {
    return null;
  }
}
