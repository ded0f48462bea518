import {
  applyKeypadKey,
  applyMaskedEdit,
  BACKSPACE_KEY,
  findOccurrenceByName,
} from '../../lib/quick-entry';

it.each([
  ['55', 'USD', '.', '55'],
  ['007', 'USD', '.', '7'],
  ['.5', 'USD', '.', '0.5'],
  ['1.2.3', 'USD', '.', '1.23'],
  ['1.999', 'USD', '.', '1.99'],
  ['7,45', 'EUR', ',', '7,45'],
  ['1.2345', 'KWD', '.', '1.234'],
  ['12.', 'JPY', '.', '12'],
  ['9999999999.99', 'USD', '.', '999999999.99'],
])(
  'the keys %s in %s with "%s" give %s',
  (keys, currency, decimalSeparator, expected) => {
    const amountText = [...keys].reduce(
      (text, key) => applyKeypadKey(text, key, { currency, decimalSeparator }),
      '',
    );
    expect(amountText).toBe(expected);
  },
);

it('deletes the last character on backspace', () => {
  expect(
    applyKeypadKey('12.', BACKSPACE_KEY, {
      currency: 'USD',
      decimalSeparator: '.',
    }),
  ).toBe('12');
});

it.each([
  ['••••7', '557'],
  ['•••', '5'],
  ['12', '12'],
  ['', ''],
])('a masked 55 edited to %j becomes %j', (fieldText, expected) => {
  expect(applyMaskedEdit('55', fieldText)).toBe(expected);
});

it.each([
  ['rent', 'Rent'],
  ['ren', 'Rental car'],
  ['car', 'Rental car'],
  ['tv', 'TV'],
  ['re', undefined],
  ['ent', undefined],
  ['Miete', undefined],
  [' ', undefined],
])('the name %j matches the USD bill %j', (name, expected) => {
  const occurrences = [
    ['Rental car', 'USD'],
    ['Rent', 'USD'],
    ['TV', 'USD'],
    ['Miete', 'EUR'],
  ].map(([scheduleName, currency]) => ({
    schedule: { name: scheduleName, currency },
  }));
  expect(findOccurrenceByName(occurrences, name, 'USD')?.schedule.name).toBe(
    expected,
  );
});
