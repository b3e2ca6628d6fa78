import type { arithmetic as vi } from '../vi/arithmetic';

export const arithmetic: typeof vi = {
  divisionByZero: 'Dividing by 0 stumps the whole neighbourhood. Try another divisor.',
  tooLarge: 'That number is too big. We can count up to 30 digits.',
  unsupported: 'We can’t work that one out. Try writing it another way.',
  suggestion: '15% of 2,000,000',
};
