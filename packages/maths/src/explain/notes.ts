import type { Note } from '../numeric/evidence';

export const NOTES: Record<Note, string> = {
  rounded: 'Rounded.',
  nearly: 'Close, but the last figure may have suffered from earlier rounding.',
  estimate: 'An estimate.',
  'positive only': 'This holds only for positive values.',
  'some values only': 'This holds only for some values.',
  'whole numbers only': 'This holds for whole numbers.',
  'constant of integration': 'Remember the constant of integration.',
  'limits of integration': 'Remember the limits.',
  'units on both sides': 'Write the units on both sides, so that the conversion can be checked.',
  'extra values': 'This step can bring in extra values, so try each one in the original equation.',
  'try each value': 'Try each value in the original equation before you accept it.',
  'never true': 'This is never true.',
  'trial fails': 'The value that is tried here does not fit the equation.',
  'one case': 'This is one of the cases.',
  'one boundary': 'One of the boundary values.',
  boundaries: 'This finds where the two sides are equal. The answer should be a range of values.',
  'another factor': 'There is another factor still to do.',
  'other turns': 'The equation has other solutions too, in case the problem asks for them.',
  rejected: 'A solution is rejected here.',
  'positive root kept':
    'Only the positive solution is kept, which is right if the quantity cannot be negative.',
  'negative root missed': 'This holds only for positive values, so a negative solution may be missed.',
  'root dropped': 'One solution is dropped here. Say why.',
  'letters swapped': 'The letters are swapped here, as for an inverse function.',
};
