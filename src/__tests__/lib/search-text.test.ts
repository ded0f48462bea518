import { normalizeSearchText } from '../../lib/search-text';

it.each([
  ['uklid', 'Úklid'],
  ['lodz', 'Łódź'],
  ['strasse', 'Straße'],
  ['strasse', 'STRAẞE'],
  ['ΛΟΓΑΡΙΑΣ', 'ΛΟΓΑΡΙΑΣΜΟΣ'],
  ['λογαριασμος', 'Λογαριασμός'],
  ['istanbul', 'İstanbul'],
  ['dien', 'Điện'],
  ['ежик', 'Ёжик'],
  ['كهرباء', 'كَهْرَبَاء'],
  ['joe’s', "Joe's"],
  ['water bill', 'Water \n bill'],
])('lets %s find %s', (query, text) => {
  expect(normalizeSearchText(text)).toContain(normalizeSearchText(query));
});
