import { tex, type Lessons } from '../core/move';

export const MATRIX_LESSONS: Lessons = {
  matrices: {
    title: 'Working with matrices',
    askedBy: /matri|determinant|eigen/i,
    idea: 'Matrices multiply row by column, and the order matters. The determinant says how much a matrix scales area, and the matrix has an inverse only when that is not zero. An eigenvector is a direction that the matrix merely stretches, and its eigenvalue is the stretch.',
    examples: [
      [
        tex`Start with $\begin{vmatrix} 11 & 4 \\ 6 & 9 \end{vmatrix}$.`,
        tex`Take one diagonal from the other: $11 \times 9 - 4 \times 6$.`,
        'Work it out: $75$.',
      ],
      [
        tex`Start with $\begin{vmatrix} 13 & 2 \\ 7 & 8 \end{vmatrix}$.`,
        tex`Take one diagonal from the other: $13 \times 8 - 2 \times 7$.`,
        'Work it out: $90$.',
      ],
    ],
  },
  vectors: {
    title: 'Lengths and products of vectors',
    askedBy: /vector|dot product|cross product|scalar product/i,
    idea: 'A vector is a displacement, handled one component at a time. Its length comes from Pythagoras. The dot product multiplies matching components and adds them, and is zero for perpendicular vectors. The cross product is a vector at right angles to both.',
    examples: [
      [
        tex`Start with $(7, 2, 9) \cdot (4, 11, 3)$.`,
        'Multiply matching components: $28 + 22 + 27$.',
        'Add: $77$.',
      ],
      [
        'Start with $|(12, 16, 21)|$.',
        tex`Square and add: $\sqrt{144 + 256 + 441}$.`,
        'Take the root: $29$.',
      ],
    ],
  },
};
