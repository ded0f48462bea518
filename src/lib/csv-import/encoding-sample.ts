import { TextDecoder } from '@exodus/bytes/encoding.js';
import type { SlicedTask } from '../sliced-task';

export const MAX_ASCII_BYTE = 0x7f;

const BYTES_PER_SLICE = 256 * 1024;
const SPACE = 0x20;
/** No code page uses a byte below this one inside a multi-byte character. */
const MIN_WORD_BYTE = 0x30;
const SEMICOLON = 0x3b;
/** Above the length of any stored text, so that no character that matters is cut in half. */
const MAX_WORD_BYTE_COUNT = 2000;
const MAX_WORD_LENGTH = 30;
const MAX_WORD_COUNT = 8;

/** The words in which each non-ASCII byte value first occurs, separated by spaces. They show whether a code page is right. */
export function* collectNonAsciiWords(
  bytes: Uint8Array,
): SlicedTask<Uint8Array> {
  const seenBytes = new Set<number>();
  const sample: number[] = [];
  let wordStart = 0;
  let hasNewByte = false;
  for (let index = 0; index <= bytes.length; index += 1) {
    const byte = bytes[index] ?? SPACE;
    if (byte < MIN_WORD_BYTE || byte === SEMICOLON) {
      if (hasNewByte) {
        const wordEnd = Math.min(index, wordStart + MAX_WORD_BYTE_COUNT);
        sample.push(...bytes.subarray(wordStart, wordEnd), SPACE);
      }
      wordStart = index + 1;
      hasNewByte = false;
    } else if (byte > MAX_ASCII_BYTE && !seenBytes.has(byte)) {
      seenBytes.add(byte);
      hasNewByte = true;
    }
    if ((index + 1) % BYTES_PER_SLICE === 0) yield index / bytes.length;
  }
  return Uint8Array.from(sample);
}

/** The first words of a `collectNonAsciiWords` result, as `encoding` reads them. */
export function decodeWords(sample: Uint8Array, encoding: string): string[] {
  const text = new TextDecoder(encoding).decode(sample);
  return text
    .trimEnd()
    .split(' ')
    .slice(0, MAX_WORD_COUNT)
    .map((word) => [...word].slice(0, MAX_WORD_LENGTH).join(''));
}
