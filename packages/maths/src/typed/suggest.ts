import { LIMITS, type Subject } from '@whiteboard/contract';
import type { Segment } from './segment';
import { splitText } from './splitText';
import { toReadable } from './toReadable';

/** Short enough for a list card, which is well inside what a title may hold. */
const TITLE_LENGTH = Math.min(60, LIMITS.titleLength);
const LEADING_LABEL =
  /^(?:[#>*-]+ |(?:question|problem|exercise|q) ?\d[\d.]{0,6}[.:)]? |\d{1,3}[.)] |\(?[a-h]\) ){0,4}/i;

/** The text on one line without its markup: for titles, previews and screen readers. */
export function toPlainText(text: string): string {
  return flatten(splitText(text));
}

function flatten(segments: readonly Segment[]): string {
  const parts = segments.map((segment) => {
    if (segment.kind === 'maths') return toReadable(segment.source);
    return segment.kind === 'code' ? segment.code : segment.source.replace(/\*\*|^#{1,6} /gm, '');
  });
  return parts.join('').replace(/\s+/g, ' ').trim();
}

/** The problem's opening words, or '' when there are none. */
export function suggestTitle(text: string): string {
  const segments = splitText(text);
  const withoutListings = segments.filter((segment) => segment.kind !== 'code' || !segment.block);
  const whole = flatten(withoutListings) || flatten(segments);
  const plain = whole.replace(LEADING_LABEL, '') || whole;
  // "Solve." says too little to tell sessions apart, so a very short sentence takes the next with it.
  const sentence = /^.{15,}?[.?](?= [A-Z(]|$)/.exec(plain.slice(0, TITLE_LENGTH + 3))?.[0] ?? plain;
  const title = sentence.replace(/(?<=[^.])[.:]$/, '');
  if (title.length <= TITLE_LENGTH) return title;
  const room = title.slice(0, TITLE_LENGTH).replace(/[\ud800-\udbff]$/, '');
  const lastSpace = room.lastIndexOf(' ');
  return `${(lastSpace > TITLE_LENGTH / 2 ? room.slice(0, lastSpace) : room).replace(/[ ,;:.]{1,3}$/, '')}…`;
}

const anyOf = (stems: string): RegExp => new RegExp(`\\b(?:${stems.trim().split(/\s+/).join('|')})`, 'gi');

/** On a tie the earlier subject wins. Maths counts for less, since the other subjects use its words. */
const CLUES: readonly { subject: Subject; weight: number; pattern: RegExp }[] = [
  {
    subject: 'coding',
    weight: 2,
    pattern: anyOf(String.raw`algorithm python java typescript c\+\+ sql\b recursi array linked.list big.o\b
      compil program pseudocode hash binary.(?:search|tree) time.complexity loops?\b debug code\b substring
      write.a.(?:function|method|class) boolean runtime o\(n`),
  },
  {
    subject: 'engineering',
    weight: 2.5,
    pattern:
      anyOf(String.raw`beams?\b truss cantilever stress strain shear torsion bending op-?amp th[eé]venin
      norton impedance transistor transfer.function bode pid\b reynolds bernoulli pipe pump turbine gear
      factor.of.safety young.s.modulus flip-flop logic.gate karnaugh heat.exchanger shaft [kmg]pa\b kn\b`),
  },
  {
    subject: 'physics',
    weight: 2,
    pattern:
      anyOf(String.raw`velocit accelerat force mass\b momentum kinetic energy friction gravit projectile
      newton joule wavelength photon electr magnet resist voltage circuit capacit pendulum incline lens
      refract thermal torque collision collide orbit pressure half-life m/s kg\b hz\b ohm watt`),
  },
  {
    subject: 'maths',
    weight: 1,
    pattern: anyOf(String.raw`solve simplif factori[sz] expand evaluat equation inequalit integra derivativ
      differentiat polynomial quadratic triangle angle circle perimeter area\b probabilit matri[xc] vector
      prove theorem fraction percent logarithm sequence prime calculate graph sum\b ratio\b average median`),
  },
];

/** The subject whose words the problem uses most. */
export function suggestSubject(text: string): Subject {
  const segments = splitText(text);
  if (segments.some((segment) => segment.kind === 'code' && segment.block)) return 'coding';
  const hasMaths = segments.some((segment) => segment.kind === 'maths') || /\d\D+\d/.test(text);
  let best: { subject: Subject; score: number } = { subject: hasMaths ? 'maths' : 'other', score: 0 };
  for (const { subject, weight, pattern } of CLUES) {
    const score = weight * new Set(text.toLowerCase().match(pattern)).size;
    if (score > best.score) best = { subject, score };
  }
  return best.subject;
}
