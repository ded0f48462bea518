import { press } from './interactions';

/** Presses each of `digits` on Quick Entry's keypad. */
export async function pressDigits(digits) {
  for (const digit of digits) await press(digit);
}
