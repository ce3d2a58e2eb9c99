import { tex, type Lessons } from '../core/move';

export const ALGEBRA_LESSONS: Lessons = {
  balance: {
    title: 'Keeping an equation balanced',
    askedBy: /both sides|balanc|other side/i,
    idea: 'An equation says that two amounts are equal. They stay equal if you do the same thing to both, so you can undo what was done to the unknown, one operation at a time and in reverse order, until it stands alone.',
    examples: [
      [
        'Start with $5(n - 2) = 3n + 16$.',
        'Multiply out: $5n - 10 = 3n + 16$.',
        'Subtract $3n$ from both sides: $2n - 10 = 16$.',
        'Add $10$ to both sides: $2n = 26$.',
        'Divide by $2$: $n = 13$.',
      ],
      ['Start with $7k + 9 = 128$.', 'Subtract $9$ from both sides: $7k = 119$.', 'Divide by $7$: $k = 17$.'],
    ],
  },
  quadratic: {
    title: 'Solving a quadratic',
    askedBy: /quadratic|factori[sz]|two (?:solutions|answers|roots)|discriminant/i,
    idea: 'A product is zero only when one of its factors is. So bring everything to one side, write that side as a product, and set each factor to zero. There are usually two solutions, which is also why taking a square root needs both signs. If it will not factorise, the quadratic formula always works.',
    examples: [
      [
        'Start with $n^2 + 4n = 77$.',
        'Bring everything to one side: $n^2 + 4n - 77 = 0$.',
        'Factorise: $(n + 11)(n - 7) = 0$.',
        'One factor is zero: $n = -11$ or $n = 7$.',
      ],
      [
        'Start with $k^2 - k = 156$.',
        'Bring everything to one side: $k^2 - k - 156 = 0$.',
        'Factorise: $(k - 13)(k + 12) = 0$.',
        'One factor is zero: $k = 13$ or $k = -12$.',
      ],
    ],
  },
  formula: {
    title: 'Changing the subject of a formula',
    askedBy: /subject|rearrang/i,
    idea: 'Treat every other letter as a known number. List what is done to the letter that you want, then undo those operations in reverse order on both sides. If it appears more than once, gather its terms and take it out as a factor first.',
    examples: [
      [
        tex`To make $w$ the subject, start with $p = \frac{3w + q}{5}$.`,
        'Multiply by $5$: $5p = 3w + q$.',
        'Subtract $q$: $5p - q = 3w$.',
        tex`Divide by $3$: $w = \frac{5p - q}{3}$.`,
      ],
      [
        'To make $z$ the subject, start with $j = 7z - k$.',
        'Add $k$: $j + k = 7z$.',
        tex`Divide by $7$: $z = \frac{j + k}{7}$.`,
      ],
    ],
  },
  'adding fractions': {
    title: 'Adding and subtracting fractions',
    askedBy: /common denominator|add\w* fractions|mixed number/i,
    idea: 'The denominator names the size of the pieces, and the numerator counts them. Only pieces of one size can be counted together, so first rewrite the fractions over a common denominator, multiplying the top and the bottom of each by the same number.',
    examples: [
      [
        tex`Start with $\frac{2}{7} + \frac{3}{5}$.`,
        tex`Use a common denominator: $\frac{10}{35} + \frac{21}{35}$.`,
        tex`Add the numerators: $\frac{31}{35}$.`,
      ],
      [
        tex`Start with $\frac{7}{9} - \frac{1}{4}$.`,
        tex`Use a common denominator: $\frac{28}{36} - \frac{9}{36}$.`,
        tex`Subtract the numerators: $\frac{19}{36}$.`,
      ],
    ],
  },
  'multiplying fractions': {
    title: 'Multiplying, dividing and simplifying fractions',
    askedBy: /reciprocal|upside|(?:multipl|divid)\w* (?:by a )?fraction|cancel/i,
    idea: 'To multiply fractions, multiply the tops and multiply the bottoms. Dividing asks how many times one fits into the other, which is the same as multiplying by the reciprocal. A factor that the top and the bottom share can be cancelled without changing the value.',
    examples: [
      [
        tex`Start with $\frac{4}{7} \div \frac{6}{11}$.`,
        tex`Multiply by the reciprocal: $\frac{4}{7} \times \frac{11}{6}$.`,
        tex`Multiply across: $\frac{44}{42}$.`,
        tex`Cancel the common factor: $\frac{22}{21}$.`,
      ],
      [
        tex`Start with $\frac{5}{9} \times \frac{6}{13}$.`,
        tex`Multiply across: $\frac{30}{117}$.`,
        tex`Cancel the common factor: $\frac{10}{39}$.`,
      ],
    ],
  },
  order: {
    title: 'The order of operations',
    askedBy: /order of|b[io]dmas|pemdas/i,
    idea: 'So that an expression has one meaning, its operations are done in a fixed order: brackets, then powers and roots, then multiplication and division from left to right, then addition and subtraction from left to right. Change one thing on each line.',
    examples: [
      [
        tex`Start with $90 - 3 \times (7 - 4)^2$.`,
        tex`Brackets: $90 - 3 \times 3^2$.`,
        tex`Powers: $90 - 3 \times 9$.`,
        'Multiply: $90 - 27$.',
        'Subtract: $63$.',
      ],
      [
        tex`Start with $8 + 7 \times (15 - 2)$.`,
        tex`Brackets: $8 + 7 \times 13$.`,
        'Multiply: $8 + 91$.',
        'Add: $99$.',
      ],
    ],
  },
  brackets: {
    title: 'Multiplying out and collecting terms',
    askedBy: /expand|multiply\w* out|like terms|distribut|foil|simplif/i,
    idea: 'A bracket multiplies every term inside it, sign and all. Terms with the same letters and powers count the same kind of thing, so they can be collected. Factorising is the same step run backwards, and multiplying out again checks it.',
    examples: [
      [
        'Start with $(n + 9)(2n - 11)$.',
        'Multiply each term by each: $2n^2 - 11n + 18n - 99$.',
        'Collect like terms: $2n^2 + 7n - 99$.',
      ],
      [
        'Start with $7(k + 4) - 6(k - 9)$.',
        'Multiply out, minding the signs: $7k + 28 - 6k + 54$.',
        'Collect like terms: $k + 82$.',
      ],
    ],
  },
  functions: {
    title: 'Functions and their inverses',
    askedBy: /inverse function|composite|function notation/i,
    idea: 'A function is a rule that turns an input into an output. To apply it, put the whole input in place of the letter, in brackets. Its inverse runs the rule backwards, so it undoes the same operations in the opposite order.',
    examples: [
      [
        'Start with $w = 7n + 13$.',
        'Undo the adding: $w - 13 = 7n$.',
        tex`Undo the multiplying: $n = \frac{w - 13}{7}$.`,
      ],
      [
        tex`Start with $w = \frac{k - 17}{9}$.`,
        'Undo the dividing: $9w = k - 17$.',
        'Undo the subtracting: $k = 9w + 17$.',
      ],
    ],
  },
};
