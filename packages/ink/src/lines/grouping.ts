import { joinBrackets } from './brackets';
import { joinFractions } from './fractions';
import { Groups } from './groups';
import { joinInterlocked } from './interlocked';
import { joinDetours, joinLimits } from './limits';
import { joinOnward } from './onward';
import type { Piece } from './pieces';
import { splitAtReturns } from './returns';
import { findLinks, joinRows } from './rows';
import { indexPieces, thinOut } from './spatial';
import { joinStrays } from './strays';

/** Groups pieces of writing, given in the order of writing, into lines. */
export function* groupIntoLines(measured: readonly Piece[]): Generator<void, Piece[][]> {
  const groups = new Groups(measured);
  const pieces = thinOut(measured, (kept, surplus) => groups.join(kept, surplus));
  const find = indexPieces(pieces);
  yield;
  const links = findLinks(pieces, find);
  yield;
  joinRows(links.sure, groups);
  yield;
  joinFractions(pieces, find, groups);
  yield;
  joinBrackets(pieces, find, groups);
  joinLimits(pieces, find, groups);
  joinOnward(pieces, find, groups);
  joinRows(links.doubtful, groups);
  yield;
  joinOnward(pieces, find, groups);
  joinInterlocked(pieces, find, groups);
  joinStrays(pieces, find, groups);
  joinDetours(pieces, find, groups);
  return groups.all().flatMap(({ pieces }) => splitAtReturns(pieces));
}
