import type { TutorMode } from '@whiteboard/contract';

export interface Trial {
  name: string;
  mode: TutorMode;
  problem: string;
  /** Each page's lines, as they are drawn. */
  pages: string[][];
  ask?: string;
  /** For a check: where the rings belong, as "page.line". */
  rings?: string[];
}

const BRACKETS = 'Solve $3(x - 2) = 2x + 5$.';

export const TRIALS: Trial[] = [
  {
    name: 'Check step, with a slip',
    mode: 'step_check',
    problem: BRACKETS,
    pages: [['3(x-2)=2x+5', '3x-2=2x+5', 'x=7']],
    rings: ['1.2'],
  },
  {
    name: 'Check step, correct',
    mode: 'step_check',
    problem: 'Solve $7x - 19 = 4x + 8$.',
    pages: [['7x-19=4x+8', '3x=27', 'x=9']],
    rings: [],
  },
  {
    name: 'Check step, wrong set-up',
    mode: 'step_check',
    problem: 'I think of a number, double it and then add 4. The result is 18. What was my number?',
    pages: [['2(x+4)=18', 'x+4=9', 'x=5']],
    rings: ['1.1'],
  },
  { name: 'Hint', mode: 'hint', problem: BRACKETS, pages: [['3x-6=2x+5']] },
  {
    name: 'Explain concept',
    mode: 'explain',
    problem: BRACKETS,
    pages: [['3(x-2)=2x+5']],
    ask: 'Why must both terms in the bracket be multiplied?',
  },
  {
    name: 'Review',
    mode: 'review',
    problem: 'Solve $5(x + 3) - 4 = 46$.',
    pages: [['5x+15-4=46', '5x+11=46'], ['5x=57']],
    rings: ['2.1'],
  },
];

export const QUESTIONS_WANTED = 5;

export const NOTES = `# Motion in a straight line

The average speed of a body is the distance that it covers divided by the time that it takes.

Acceleration is the rate at which velocity changes, so a car that gains 12 m/s in 4 s accelerates at 3 m/s².

Under constant acceleration a, a body that starts with velocity u has velocity v = u + at after a time t.

The area under a graph of velocity against time equals the displacement over that interval.

Near the ground a body in free fall accelerates downwards at 9.8 m/s², whatever its mass.

The resultant force on a body equals its mass multiplied by its acceleration.
`;
