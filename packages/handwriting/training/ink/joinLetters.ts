import { boundsOfPaths, resample, sizeOf, type Path } from '../../src/geometry/trace';
import { FUNCTIONS, isLetters, JOINED, SCRAWL, SHORT_WORDS } from '../../src/notation/labels';
import { rowsUnder, type Row, type Term } from '../../src/notation/tree';
import { curveThrough, hurried, longestStroke, mapPoints, type Shape } from './distort';
import type { Hand } from './hand';

export interface JoinedTerm extends Term {
  /** The letters that one run of the pen writes. */
  letters?: string[];
}

const WORDS = new RegExp([...FUNCTIONS, ...SHORT_WORDS].join('|'), 'g');

/** Merges the neighbouring letters of words that this hand writes without a lift. */
export function joinLetters(hand: Hand, row: Row, isProse: boolean): JoinedTerm[] {
  const spelling = row.map(({ label }) => (/^[a-z]$/.test(label) ? label : ' ')).join('');
  const inWord = new Set<number>();
  for (const { 0: word, index } of spelling.matchAll(isProse ? /[a-z]+/g : WORDS)) {
    for (let offset = 1; offset < word.length; offset++) inWord.add(index + offset);
  }
  const joined: JoinedTerm[] = [];
  row.forEach((term, at) => {
    const before = joined.at(-1);
    const canJoin = before && inWord.has(at) && !term.spaced && rowsUnder(before).length === 0;
    const letters = canJoin ? [...(before.letters ?? [before.label]), term.label] : [];
    const isKnown = JOINED.includes(letters.join(''));
    if (
      canJoin &&
      (isKnown || isProse) &&
      isLetters(letters.join('')) &&
      hand.dice.chance(hand.joinsLetters)
    ) {
      joined[joined.length - 1] = {
        ...term,
        spaced: before.spaced,
        letters,
        label: isKnown ? letters.join('') : SCRAWL,
      };
    } else joined.push(term);
  });
  return joined;
}

/** One stroke through the letters' bodies, and then their dots and bars. */
export function writeJoined(hand: Hand, letters: readonly string[]): Shape {
  const { dice } = hand;
  const body: Path = [];
  const extras: Shape = [];
  let left = 0;
  for (const letter of letters) {
    const shape = mapPoints(hand.writeFlowing(letter), (x, y) => [x + left, y]);
    const longest = longestStroke(shape);
    const isExtra = (path: Path): boolean =>
      path !== longest && (letter === 't' || sizeOf(boundsOfPaths([path])) < 0.25);
    const stroke = shape.filter((path) => !isExtra(path)).flat();
    extras.push(...shape.filter(isExtra));
    if (body.length > 0) {
      const [x, y] = body.slice(-2) as [number, number];
      const sag = dice.between(0, 0.25) * Math.abs(y - stroke[1]!);
      body.push(
        ...curveThrough([
          x,
          y,
          (x + stroke[0]!) / 2 + sag / 2,
          (y + stroke[1]!) / 2 + sag,
          stroke[0]!,
          stroke[1]!,
        ]),
      );
    }
    body.push(...stroke);
    left = boundsOfPaths(shape).right + dice.between(-0.03, 0.25);
  }
  const isUndotted = !letters.includes('t') && dice.chance(0.25);
  return [hurried(resample(body, 60), dice.whole(0, 4)), ...(isUndotted ? [] : extras.slice(0, 2))];
}
