import {
  collectNonAsciiWords,
  decodeWords,
} from '../../../lib/csv-import/encoding-sample';
import { runTask } from '../../../lib/sliced-task';

function readWords(latin1Text, encoding = 'windows-1252') {
  const bytes = Buffer.from(latin1Text, 'latin1');
  return decodeWords(runTask(collectNonAsciiWords(bytes)), encoding);
}

it('keeps one word for each letter that depends on the code page', () => {
  expect(readWords('Müll;9\n"Caffè Nero",3\nMüller,4\nCafé')).toEqual([
    'Müll',
    'Caffè',
    'Café',
  ]);
});

it('finds a letter that first occurs late in a long file', () => {
  expect(readWords(`${'Müll,9\n'.repeat(50_000)}Caffè,3`)).toEqual([
    'Müll',
    'Caffè',
  ]);
});

it('keeps a multi-byte character whole', () => {
  // The second byte of 表 is a backslash in ASCII.
  expect(readWords('9,\x95\x5c\x8e\x86,1', 'shift_jis')).toEqual(['表紙']);
});

it('shortens a long word between two characters', () => {
  expect(readWords(`A${'\x95\x5c'.repeat(40)}`, 'shift_jis')).toEqual([
    `A${'表'.repeat(29)}`,
  ]);
});
