// Letters that Unicode decomposition leaves alone.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ŧ: 't',
  ŋ: 'n',
  ĸ: 'k',
  ə: 'e',
  ς: 'σ',
  // iOS smart punctuation types these for the ASCII quotes.
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

const REPLACED_LETTERS = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join('')}]`,
  'g',
);
// Accents, Hebrew points, and Arabic vowel marks and tatweel. Indic, Thai and kana marks spell a different word, so they stay.
const DIACRITICS =
  /[\u0300-\u036f\u1ab0-\u1aff\u1dc0-\u1dff\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670]|\u0640/g;

/** Folds case, diacritics and runs of white space. Stored in the database: a change needs a migration. */
export function normalizeSearchText(text: string): string {
  const isAscii = /^[\0-\x7f]*$/.test(text);
  const foldedText = isAscii
    ? text.toLowerCase()
    : text
        .normalize('NFKD')
        .toLowerCase()
        .replace(DIACRITICS, '')
        .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter]!);
  return foldedText.replace(/\s+/g, ' ').trim();
}
