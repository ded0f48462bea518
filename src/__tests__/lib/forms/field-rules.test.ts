import { createCountSchema } from '../../../lib/forms/field-rules';

describe('createCountSchema', () => {
  const schema = createCountSchema(2, 360);

  it.each([
    ['2', 2],
    [' 360 ', 360],
    ['١٢', 12],
  ])('reads "%s" as %i', (text, expected) => {
    expect(schema.parse(text)).toBe(expected);
  });

  it.each(['', '1', '361', '2.5', '-3', '1e2'])('refuses "%s"', (text) => {
    expect(schema.safeParse(text).error.issues).toMatchObject([
      { message: 'Enter a whole number from 2 to 360' },
    ]);
  });
});
