import { type ReactElement, useEffect, useState } from 'react';
import { SearchField } from '../../components/search-field';
import { LIMITS } from '../../lib/records';

export const SEARCH_DEBOUNCE_MILLISECONDS = 200;

type DebouncedSearchFieldProps = {
  /** Its identity must be stable, or each render restarts the delay. */
  onChangeText: (text: string) => void;
};

/** Holds the typed text itself, so a keystroke renders nothing else. */
export function DebouncedSearchField({
  onChangeText,
}: DebouncedSearchFieldProps): ReactElement {
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(
      () => onChangeText(text),
      SEARCH_DEBOUNCE_MILLISECONDS,
    );
    return () => clearTimeout(timer);
  }, [text, onChangeText]);

  return (
    <SearchField
      label="Search"
      placeholder="Name, amount or note"
      value={text}
      onChangeText={setText}
      maxLength={LIMITS.noteLength}
    />
  );
}
