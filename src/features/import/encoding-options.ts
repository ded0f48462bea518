import type { Option } from '../../components/option-picker';
import { decodeWords, type LegacyEncoding } from '../../lib/csv-import';

const LABEL_BY_ENCODING: Record<string, string> = {
  'windows-1252': 'Western European',
  'windows-1250': 'Central European',
  'windows-1257': 'Baltic',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
  'windows-1254': 'Turkish',
  'windows-1255': 'Hebrew',
  'windows-1256': 'Arabic',
  shift_jis: 'Japanese',
  gb18030: 'Simplified Chinese',
  big5: 'Traditional Chinese',
  'euc-kr': 'Korean',
};

const REPLACEMENT_CHARACTER = '\ufffd';

export const ENCODING_FOOTER = 'Choose the one that spells your words right.';

export function formatSampleWords(
  sample: Uint8Array,
  encoding: string,
): string {
  return decodeWords(sample, encoding).join(' · ');
}

/** The current code page and the usual ones that can read the file's words, each with its reading. */
export function listEncodingOptions(
  { name, sample }: LegacyEncoding,
  maskNumbers: (text: string) => string,
): Option<string>[] {
  const encodings = new Set([...Object.keys(LABEL_BY_ENCODING), name]);
  return [...encodings]
    .map((encoding) => ({
      value: encoding,
      label: LABEL_BY_ENCODING[encoding] ?? encoding.toUpperCase(),
      subtitle: maskNumbers(formatSampleWords(sample, encoding)),
    }))
    .filter(
      ({ value, subtitle }) =>
        value === name || !subtitle.includes(REPLACEMENT_CHARACTER),
    );
}
