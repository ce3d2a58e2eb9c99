import { decodeStroke, encodeStroke, type Stroke } from '@whiteboard/ink';
import { bytesOfHex } from './strokes';

const LENGTH_BYTES = 4;

/** Many strokes in one blob, each after its length. */
export function bundleStrokes(strokes: readonly Stroke[]): Uint8Array {
  const parts = strokes.map(encodeStroke);
  // expo-sqlite binds an empty blob as null, so a bundle always ends with a length of zero.
  const bundle = new Uint8Array(
    parts.reduce((size, part) => size + LENGTH_BYTES + part.length, LENGTH_BYTES),
  );
  const view = new DataView(bundle.buffer);
  let at = 0;
  for (const part of parts) {
    view.setUint32(at, part.length);
    bundle.set(part, at + LENGTH_BYTES);
    at += LENGTH_BYTES + part.length;
  }
  return bundle;
}

/** Takes `hex(blob)`, as `loadStrokes` does. A damaged stroke leaves a gap, so that the others keep their positions. */
export function unbundleStrokes(hex: string): (Stroke | undefined)[] {
  const bundle = bytesOfHex(hex);
  const view = new DataView(bundle.buffer);
  const strokes: (Stroke | undefined)[] = [];
  for (let at = 0; at + LENGTH_BYTES < bundle.length;) {
    const start = at + LENGTH_BYTES;
    at = start + view.getUint32(at);
    strokes.push(decodeStroke(bundle.subarray(start, at)));
  }
  return strokes;
}
