import { tex, type Lessons } from '../core/move';

export const TRIGONOMETRY_LESSONS: Lessons = {
  trigonometry: {
    title: 'Angles round the circle',
    askedBy: /\btrig|\bsine?\b|\bcos|quadrant|radian|unit circle/i,
    idea: tex`Sine and cosine are the coordinates of a point that goes round a circle, so each value comes twice in a turn and again in every turn. A calculator gives only one of these angles, and the circle's symmetry gives the rest. Identities such as $\sin^2 t + \cos^2 t = 1$ bring an equation down to one ratio.`,
    examples: [
      [
        tex`Start with $10\sin t - 3 = 0$.`,
        tex`Get the ratio alone: $\sin t = 0.3$.`,
        tex`Use the symmetry: $t = 17.5^\circ, 162.5^\circ$.`,
      ],
      [
        tex`Start with $5\cos w + 1 = 0$.`,
        tex`Get the ratio alone: $\cos w = -0.2$.`,
        tex`Use the symmetry: $w = 101.5^\circ, 258.5^\circ$.`,
      ],
    ],
  },
};
