import { movesOf, tex, type Hints, type Move } from '../core/move';

const matrices = movesOf('matrices');
const vectors = movesOf('vectors');

const MATRIX_MOVES: [RegExp, Move][] = [
  [
    /singular|no inverse/i,
    matrices(
      'What is special about the determinant of such a matrix?',
      'A matrix has no inverse exactly when its determinant is zero.',
      'Write the determinant in terms of the unknown, and set it to zero',
    ),
  ],
  [
    /inverse|\^\{?\(?-1|⁻¹/i,
    matrices(
      'What must you know about a matrix before you can invert it?',
      'The inverse is the adjugate divided by the determinant. For two rows, swap the leading diagonal and change the signs of the other.',
      'Work out the determinant first',
    ),
  ],
  [
    /det|vmatrix/i,
    matrices(
      'Which row or column would be easiest to expand along?',
      'For two rows the determinant is $ad - bc$. For more, multiply each entry of a row by its minor, with alternating signs.',
      'Write out each product with its sign before you work any out',
    ),
  ],
  [
    /./,
    matrices(
      'What size will the result be?',
      'Sums and multiples go entry by entry. An entry of a product comes from a row of the first matrix and a column of the second.',
      'Write the calculation for each entry in its place',
    ),
  ],
];

const VECTOR_MOVES: [RegExp, Move][] = [
  [
    /plane|\bline/i,
    vectors(
      'What must a point satisfy to lie there?',
      'A line is a point plus a multiple of a direction. A plane is all the points with the same dot product with its normal.',
      'Write the general point in coordinates, and put it into the condition',
    ),
  ],
  [
    /angle\b(?<!triangle)|perpendicular|orthogonal|projection/i,
    vectors(
      'Which product of two vectors knows the angle between them?',
      tex`$a \cdot b = |a||b|\cos\theta$, which is zero at a right angle.`,
      'Work out the dot product first',
    ),
  ],
  [
    /cross|vector product|×|\\times|area/i,
    vectors(
      'Which components make each component of a cross product?',
      'Each comes from the other two, as a small determinant, and the middle one changes sign. Its length is the area of the parallelogram.',
      'Write the two vectors one above the other, and cover one column at a time',
    ),
  ],
  [
    /dot|scalar product|·/i,
    vectors(
      'Is the result a number or a vector?',
      'Multiply matching components, and add the products.',
      'Write the products out with their signs',
    ),
  ],
  [
    /magnitude|length|long|distance|unit vector|\|/i,
    vectors(
      'What are the components of the vector that you need?',
      'The way from one point to another is the second less the first. Its length comes from Pythagoras.',
      'Find the components, then square and add them',
    ),
  ],
  [
    /./,
    vectors(
      'What happens to each component?',
      'Sums and multiples of vectors go one component at a time.',
      'Work out the multiples first, then combine matching components',
    ),
  ],
];

export const matrixHints: Hints = ({ context, rule }) => {
  if (rule === 'eigenvalues')
    return matrices(
      tex`When does $(A - \lambda I)v = 0$ have a solution other than zero?`,
      tex`Only when $\det(A - \lambda I) = 0$. Each root, put back in, gives its eigenvector.`,
      tex`Subtract $\lambda$ down the leading diagonal, and write out the determinant`,
    );
  if (rule === 'matrix equation')
    return matrices(
      'What undoes multiplying by a matrix, and on which side does it stand?',
      'Multiply both sides by the inverse, on the same side as the matrix is. The order of a product matters.',
      'Write the unknown as a product with the inverse, and then find that inverse',
    );
  return (rule === 'vectors' ? VECTOR_MOVES : MATRIX_MOVES).find(([pattern]) =>
    pattern.test(context.source),
  )?.[1];
};
