import { tex, type Lessons } from '../core/move';

export const INTEGRATION_LESSONS: Lessons = {
  integration: {
    title: 'Integration reverses differentiation',
    askedBy: /integra|antideriv|by parts|area under/i,
    idea: 'An integral asks what has this as its derivative, so differentiating always checks it. Substitution reverses the chain rule, and integration by parts reverses the product rule. With limits, subtract the value at the lower one from that at the upper one. Without them, add a constant.',
    examples: [
      [
        tex`Start with $\int 56t^7 \, dt$.`,
        tex`Raise the power and divide by it: $\frac{56t^8}{8} + C$.`,
        'Tidy: $7t^8 + C$.',
      ],
      [
        tex`Start with $\int_1^3 10w^4 \, dw$.`,
        tex`Integrate: $\left[2w^5\right]_1^3$.`,
        'Put in the limits: $486 - 2$.',
      ],
    ],
  },
};
