import {
  highlightAmount,
  highlightName,
  highlightSnippet,
  highlightText,
} from '../../lib/search-highlight';
import { normalizeSearchText } from '../../lib/search-text';

const markMatch = (parts) =>
  parts && `${parts.before}[${parts.match}]${parts.after}`;

it.each([
  ['Water bill', 'ater', 'W[ater] bill'],
  ['Hauptstraße 5', 'strasse', 'Haupt[straße] 5'],
  ['Straße', 'stras', '[Straß]e'],
  ['Große Straße', 'str', 'Große [Str]aße'],
  ['Bilet Łódź', 'lodz', 'Bilet [Łódź]'],
  ['Cafe\u0301 bar', 'cafe', '[Cafe\u0301] bar'],
  ['🏠 Rent', 'rent', '🏠 [Rent]'],
  ['Car   loan', 'r l', 'Ca[r   l]oan'],
  ['ΛΟΓΑΡΙΑΣΜΟΣ', 'ΛΟΓΑΡΙΑΣ', '[ΛΟΓΑΡΙΑΣ]ΜΟΣ'],
  ['Rent', 'gym', null],
  ['Rent', '', null],
])('highlightText(%j, %j) is %j', (text, query, expected) => {
  expect(markMatch(highlightText(text, normalizeSearchText(query)))).toBe(
    expected,
  );
});

it.each([
  ['$112.50', '12.5', '.', '$1[12.5]0'],
  ['1.200,50 €', '1200.5', ',', '[1.200,5]0 €'],
  ['••••', '12', '.', null],
])(
  'highlightAmount(%j, %j, %j) is %j',
  (text, amountText, separator, expected) => {
    expect(markMatch(highlightAmount(text, amountText, separator))).toBe(
      expected,
    );
  },
);

it.each([
  ['hot\nwater tank', '“hot [wat]er tank”'],
  [
    'Came on Monday to replace the hot water tank and both valves',
    '“…the hot [wat]er tank and…”',
  ],
])('highlightSnippet(%j) is %j', (note, expected) => {
  expect(markMatch(highlightSnippet(note, 'wat'))).toBe(expected);
});

it.each([
  ['Car insurance renewal', 'renew', 'Car insurance [renew]al'],
  ['Special assessment for the north wing', 'wing', '…the north [wing]'],
])('highlightName(%j, %j) is %j', (name, query, expected) => {
  expect(markMatch(highlightName(name, query))).toBe(expected);
});
