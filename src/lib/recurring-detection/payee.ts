import { normalizeSearchText } from '../search-text';

const MONTH_NAME =
  /^(jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|nov(ember)?|dec(ember)?)$/i;
const REFERENCE_LABEL = /^(ref|reference|no|nr|id|inv|invoice|on)[.:]?$/i;

/** A short number, as in "Flat 2" or "O2", is part of a name. */
function isReference(word: string): boolean {
  const digitCount = word.replace(/\D/g, '').length;
  return (
    digitCount >= 3 ||
    (digitCount > 0 && word.length >= 5 && !/-\p{L}{3}/u.test(word))
  );
}

/** Removes what changes from one payment to the next: reference numbers, dates and month names. */
export function removeReferences(description: string): string {
  const words = description.split(/[\s*#]+/);
  const isMonthAt = (index: number): boolean =>
    MONTH_NAME.test(words[index] ?? '');
  const isChanging = words.map(
    (word, index) =>
      isReference(word) ||
      isMonthAt(index) ||
      (/^\d+$/.test(word) && (isMonthAt(index - 1) || isMonthAt(index + 1))),
  );
  const name = words
    .filter(
      (word, index) =>
        !isChanging[index] &&
        !(isChanging[index + 1] && REFERENCE_LABEL.test(word)),
    )
    .join(' ')
    .replace(/^[\s,:/-]+|[\s,:/…-]+$/g, '');
  return name || description;
}

/** Equal for the descriptions that a bank gives to one payee's payments. */
export function getPayeeKey(description: string): string {
  return normalizeSearchText(removeReferences(description));
}
