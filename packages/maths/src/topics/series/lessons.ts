import { tex, type Lessons } from '../core/move';

export const SERIES_LESSONS: Lessons = {
  limits: {
    title: 'What a limit asks',
    askedBy: /\blimit|h.pital|indeterminate/i,
    idea: tex`A limit is the value that an expression closes in on, whether or not it has a value at the point itself. If putting the point in gives $\frac{0}{0}$, the top and the bottom share a factor that causes it. Cancel that first, and then put the point in.`,
    examples: [
      [
        tex`Start with $\lim_{t \to 19} \frac{t^2 - 361}{t - 19}$.`,
        tex`Factorise and cancel: $\lim_{t \to 19} (t + 19)$.`,
        'Put the point in: $38$.',
      ],
      [
        tex`Start with $\lim_{w \to 0} \frac{w^2 + 23w}{w}$.`,
        tex`Cancel: $\lim_{w \to 0} (w + 23)$.`,
        'Put the point in: $23$.',
      ],
    ],
  },
  series: {
    title: 'Sequences and series',
    askedBy: /sequence|series|progression|converge|binomial|maclaurin|taylor/i,
    idea: tex`A sequence is a list made by a rule, and a series adds it up. An arithmetic one adds the same difference each time, and a geometric one multiplies by the same ratio. An endless sum has a value only if its terms shrink fast enough: for a geometric series, when $|r| < 1$, and then it is $\frac{a}{1 - r}$.`,
    examples: [
      [
        tex`Start with $\sum_{k=0}^{\infty} 34 \cdot 0.5^k$.`,
        tex`Use the first term and the ratio: $\frac{34}{1 - 0.5}$.`,
        'Work it out: $68$.',
      ],
      [
        tex`Start with $\sum_{k=1}^{30} (3k + 1)$.`,
        tex`Pair the first term with the last: $\frac{30}{2}(4 + 91)$.`,
        'Work it out: $1425$.',
      ],
    ],
  },
};
