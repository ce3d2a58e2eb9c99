import { decodeStroke, encodeStroke, type Stroke } from '@whiteboard/ink';

const LENGTH_BYTES = 4;

/** Many strokes in one blob, each after its length. */
export function bundleStrokes(strokes: readonly Stroke[]): Uint8Array {
  const parts = strokes.map(encodeStroke);
  // expo-sqlite binds an empty blob as null, so a bundle always ends with a length of zero.
  const bundle = new Uint8Array(parts.reduce((size, part) => size + LENGTH_BYTES + part.length, LENGTH_BYTES));
  const view = new DataView(bundle.buffer);
  let at = 0;
  for (const part of parts) {
    view.setUint32(at, part.length);
    bundle.set(part, at + LENGTH_BYTES);
    at += LENGTH_BYTES + part.length;
  }
  return bundle;
}

/** A damaged stroke leaves a gap, so that the others keep their positions. */
export function unbundleStrokes(bundle: Uint8Array): (Stroke | undefined)[] {
  const view = new DataView(bundle.buffer, bundle.byteOffset, bundle.length);
  const strokes: (Stroke | undefined)[] = [];
  for (let at = 0; at + LENGTH_BYTES < bundle.length; ) {
    const start = at + LENGTH_BYTES;
    at = start + view.getUint32(at);
    strokes.push(decodeStroke(bundle.subarray(start, at)));
  }
  return strokes;
}
