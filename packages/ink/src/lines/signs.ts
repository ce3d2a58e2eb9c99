import { overlapX, type Piece } from './pieces';

const SIGN_MAX_WIDTH = 2.2;

/** These tests take pieces in the order of writing, or its reverse, and the position of a sign's first stroke. */
export function isEqualsSign(pieces: readonly Piece[], at: number): boolean {
  const [a, b] = [pieces[at], pieces[at + 1]];
  if (!a?.isDash || !b?.isDash) return false;
  const [narrow, wide] = [Math.min(a.width, b.width), Math.max(a.width, b.width)];
  if (wide > SIGN_MAX_WIDTH || narrow < 0.45 * wide || overlapX(a, b) < 0.5 * narrow) return false;
  // The top of a π or a 5 over a fraction bar has ink between the two.
  const isBetween = (piece?: Piece): boolean =>
    piece !== undefined &&
    overlapX(piece, a) > 0 &&
    (piece.y - a.y) * (piece.y - b.y) < 0 &&
    piece.x > a.minX &&
    piece.x < a.maxX;
  return (
    Math.abs(a.y - b.y) < Math.min(0.75, 1.2 * wide) &&
    !isBetween(pieces[at - 1]) &&
    !isBetween(pieces[at + 2])
  );
}

export const hasEqualsSign = (pieces: readonly Piece[]): boolean =>
  pieces.some((_, at) => isEqualsSign(pieces, at));

/** Whether the pieces begin with a plus or a minus. */
export function startsWithOperator([edge, inner]: readonly Piece[]): boolean {
  if (!edge) return false;
  if (edge.isDash && (!inner || overlapX(edge, inner) < 0)) return edge.width < SIGN_MAX_WIDTH;
  if (!inner) return false;
  const [dash, stem] = edge.isDash ? [edge, inner] : [inner, edge];
  return (
    dash.isDash &&
    stem.width < 0.5 * stem.height &&
    Math.abs(stem.x - dash.x) < 0.3 * dash.width &&
    Math.abs(stem.y - dash.y) < 0.3 * stem.height
  );
}

/** Whether a dash is followed by an arrow's head, as in x → 0. */
export const hasArrow = (pieces: readonly Piece[]): boolean =>
  pieces.some((head, at) => {
    const shaft = pieces[at - 1];
    if (!shaft?.isDash || head.opensTo !== 'left' || head.height > 0.85 || isEqualsSign(pieces, at - 2))
      return false;
    const isAtTip = head.minX < shaft.maxX + 0.1 && head.maxX > shaft.maxX - 0.15 && head.minX > shaft.minX;
    return (
      isAtTip &&
      Math.abs(head.rightY - shaft.rightY) < 0.3 * head.height &&
      Math.abs(head.y - head.rightY) < 0.3 * head.height
    );
  });
