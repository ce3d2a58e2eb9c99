import { algebraHints } from './algebra/hints';
import { ALGEBRA_LESSONS } from './algebra/lessons';
import { ALGEBRA_RULES } from './algebra/rules';
import { complexHints } from './complex/hints';
import { COMPLEX_LESSONS } from './complex/lessons';
import { COMPLEX_RULES } from './complex/rules';
import { differentialEquationHints } from './differentialEquations/hints';
import { DIFFERENTIAL_EQUATION_LESSONS } from './differentialEquations/lessons';
import { DIFFERENTIAL_EQUATION_RULES } from './differentialEquations/rules';
import { differentiationHints } from './differentiation/hints';
import { DIFFERENTIATION_LESSONS } from './differentiation/lessons';
import { DIFFERENTIATION_RULES } from './differentiation/rules';
import { geometryHints } from './geometry/hints';
import { GEOMETRY_LESSONS } from './geometry/lessons';
import { GEOMETRY_RULES } from './geometry/rules';
import { identityHints } from './identities/hints';
import { IDENTITY_LESSONS } from './identities/lessons';
import { IDENTITY_RULES } from './identities/rules';
import { inequalityHints } from './inequalities/hints';
import { INEQUALITY_LESSONS } from './inequalities/lessons';
import { INEQUALITY_RULES } from './inequalities/rules';
import { integrationHints } from './integration/hints';
import { INTEGRATION_LESSONS } from './integration/lessons';
import { INTEGRATION_RULES } from './integration/rules';
import { logHints } from './logs/hints';
import { LOG_LESSONS } from './logs/lessons';
import { LOG_RULES } from './logs/rules';
import { matrixHints } from './matrices/hints';
import { MATRIX_LESSONS } from './matrices/lessons';
import { MATRIX_RULES } from './matrices/rules';
import { probabilityHints } from './probability/hints';
import { PROBABILITY_LESSONS } from './probability/lessons';
import { PROBABILITY_RULES } from './probability/rules';
import { quantityHints } from './quantities/hints';
import { QUANTITY_LESSONS } from './quantities/lessons';
import { QUANTITY_RULES } from './quantities/rules';
import { seriesHints } from './series/hints';
import { SERIES_LESSONS } from './series/lessons';
import { SERIES_RULES } from './series/rules';
import { systemHints } from './systems/hints';
import { SYSTEM_LESSONS } from './systems/lessons';
import { SYSTEM_RULES } from './systems/rules';
import { trigonometryHints } from './trigonometry/hints';
import { TRIGONOMETRY_LESSONS } from './trigonometry/lessons';
import { TRIGONOMETRY_RULES } from './trigonometry/rules';
import type { Rule } from './core/model';
import type { Hints, Lessons } from './core/move';

interface Topic {
  rules: Rule[];
  hints: Hints;
  lessons: Lessons;
}

/** In the order that their rules are tried, the most particular first. */
export const TOPICS = {
  identities: { rules: IDENTITY_RULES, hints: identityHints, lessons: IDENTITY_LESSONS },
  'differential equations': {
    rules: DIFFERENTIAL_EQUATION_RULES,
    hints: differentialEquationHints,
    lessons: DIFFERENTIAL_EQUATION_LESSONS,
  },
  'limits and series': { rules: SERIES_RULES, hints: seriesHints, lessons: SERIES_LESSONS },
  integration: { rules: INTEGRATION_RULES, hints: integrationHints, lessons: INTEGRATION_LESSONS },
  probability: { rules: PROBABILITY_RULES, hints: probabilityHints, lessons: PROBABILITY_LESSONS },
  differentiation: {
    rules: DIFFERENTIATION_RULES,
    hints: differentiationHints,
    lessons: DIFFERENTIATION_LESSONS,
  },
  geometry: { rules: GEOMETRY_RULES, hints: geometryHints, lessons: GEOMETRY_LESSONS },
  matrices: { rules: MATRIX_RULES, hints: matrixHints, lessons: MATRIX_LESSONS },
  'complex numbers': { rules: COMPLEX_RULES, hints: complexHints, lessons: COMPLEX_LESSONS },
  inequalities: { rules: INEQUALITY_RULES, hints: inequalityHints, lessons: INEQUALITY_LESSONS },
  quantities: { rules: QUANTITY_RULES, hints: quantityHints, lessons: QUANTITY_LESSONS },
  trigonometry: { rules: TRIGONOMETRY_RULES, hints: trigonometryHints, lessons: TRIGONOMETRY_LESSONS },
  systems: { rules: SYSTEM_RULES, hints: systemHints, lessons: SYSTEM_LESSONS },
  logarithms: { rules: LOG_RULES, hints: logHints, lessons: LOG_LESSONS },
  algebra: { rules: ALGEBRA_RULES, hints: algebraHints, lessons: ALGEBRA_LESSONS },
} satisfies Record<string, Topic>;

export type TopicName = keyof typeof TOPICS;

export const LESSONS: Lessons = Object.assign({}, ...Object.values(TOPICS).map(({ lessons }) => lessons));
