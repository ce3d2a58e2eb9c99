import { tex, type Lessons } from '../core/move';

export const QUANTITY_LESSONS: Lessons = {
  units: {
    title: 'Formulas and units',
    askedBy: /\bunits?\b(?! (?:vector|circle))|convert|prefix/i,
    idea: 'List what is given and what is wanted, each with its unit, and choose the formula that links them. Put everything into base units before you calculate, and the result comes out in base units too. If the units on the two sides differ, the formula or the conversion is wrong.',
    examples: [
      [
        tex`Start with $\frac{18\,\mathrm{V}}{7.5\,\mathrm{k\Omega}}$.`,
        tex`Use base units: $\frac{18\,\mathrm{V}}{7500\,\Omega}$.`,
        tex`Divide: $0.0024\,\mathrm{A}$.`,
      ],
      [
        tex`Start with $126\,\mathrm{km/h}$.`,
        tex`Use base units: $\frac{126000\,\mathrm{m}}{3600\,\mathrm{s}}$.`,
        tex`Divide: $35\,\mathrm{m/s}$.`,
      ],
    ],
  },
};
