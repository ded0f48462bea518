import { normalizeSearchText } from './search-text';

/** Concatenated in this order, the parts are the original text. */
export type HighlightParts = { before: string; match: string; after: string };

const SNIPPET_CONTEXT_LENGTH = 14;
/** A row can truncate a name from about here. */
const MAX_NAME_PREFIX_LENGTH = 24;

/** Finds `term` in `text` with each character folded, and splits the original text around it. */
function splitAtFoldedMatch(
  text: string,
  term: string,
  foldCharacter: (character: string) => string,
): HighlightParts | null {
  let foldedText = '';
  // For each code unit of `foldedText`, the bounds of its character in `text`.
  const bounds: { start: number; end: number }[] = [];
  let start = 0;
  for (const character of text) {
    const end = start + character.length;
    const foldedCharacter = foldCharacter(character);
    const isRepeatedSpace = foldedCharacter === ' ' && foldedText.endsWith(' ');
    if (!isRepeatedSpace) {
      foldedText += foldedCharacter;
      while (bounds.length < foldedText.length) bounds.push({ start, end });
    }
    start = end;
  }

  const index = foldedText.indexOf(term);
  if (term === '' || index === -1) return null;
  const matchStart = bounds[index]!.start;
  const lastEnd = bounds[index + term.length - 1]!.end;
  // A combining mark stays with its letter.
  const matchEnd =
    lastEnd + (/^\p{M}+/u.exec(text.slice(lastEnd))?.[0].length ?? 0);
  return {
    before: text.slice(0, matchStart),
    match: text.slice(matchStart, matchEnd),
    after: text.slice(matchEnd),
  };
}

/** Null when `text` does not contain `normalizedText`. */
export function highlightText(
  text: string,
  normalizedText: string,
): HighlightParts | null {
  if (!normalizedText || !normalizeSearchText(text).includes(normalizedText))
    return null;
  return splitAtFoldedMatch(text, normalizedText, (character) =>
    /\s/.test(character) ? ' ' : normalizeSearchText(character),
  );
}

/** Finds a plain decimal, such as `1200.5`, in a formatted amount, such as `1.200,50 €`. */
export function highlightAmount(
  formattedAmount: string,
  amountText: string,
  decimalSeparator: string,
): HighlightParts | null {
  return splitAtFoldedMatch(formattedAmount, amountText, (character) =>
    character === decimalSeparator ? '.' : character.replace(/\D/, ''),
  );
}

/** The last few words of `text`, after an ellipsis when any are omitted. */
function truncateStart(text: string): string {
  // Spreading splits by code point, so no emoji is cut in half.
  const tail = [...text].slice(-SNIPPET_CONTEXT_LENGTH).join('');
  return tail === text ? text : `…${tail.replace(/^\S* /, '')}`;
}

function truncateEnd(text: string): string {
  const head = [...text].slice(0, SNIPPET_CONTEXT_LENGTH).join('');
  return head === text ? text : `${head.replace(/ \S*$/, '')}…`;
}

/** Like `highlightText`, but a long name loses its start so that the match stays visible. */
export function highlightName(
  name: string,
  normalizedText: string,
): HighlightParts | null {
  const parts = highlightText(name, normalizedText);
  return parts && parts.before.length > MAX_NAME_PREFIX_LENGTH
    ? { ...parts, before: truncateStart(parts.before) }
    : parts;
}

/** The match in `note` on one line, in quotes, with a few characters on each side. */
export function highlightSnippet(
  note: string,
  normalizedText: string,
): HighlightParts | null {
  const parts = highlightText(note.replace(/\s+/g, ' ').trim(), normalizedText);
  if (!parts) return null;
  return {
    before: `“${truncateStart(parts.before)}`,
    match: parts.match,
    after: `${truncateEnd(parts.after)}”`,
  };
}
