import { PRESSURE_STEPS, STEPS_PER_UNIT } from './stroke';
import { POINT_STRIDE, type Stroke } from './types';

/*
 * version, flags, id, colour (3 bytes), width, sample count, samples, checksum (2 bytes).
 * A sample is its change of velocity and of pressure. Handwriting is smooth, so that nearly always fits
 * two bytes (4 bits of pressure, 6 of x, 6 of y); otherwise a zero byte is followed by three varints.
 */
const VERSION = 1;
const FLAG = { highlighter: 1, textId: 2 } as const;
const ESCAPE = 0;
const PRESSURE_BIAS = 8;
const MOTION_BIAS = 32;
const CHECKSUM_BYTES = 2;
const UUID_BYTES = 16;
const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const HEX = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));

/** FNV-1a, folded to 16 bits. */
function checksum(bytes: ArrayLike<number>, length: number): number {
  let hash = 0x811c9dc5;
  for (let i = 0; i < length; i++) hash = Math.imul(hash ^ bytes[i]!, 0x01000193);
  return ((hash >>> 16) ^ hash) & 0xffff;
}

function writeVarint(out: number[], signed: number) {
  let rest = ((signed << 1) ^ (signed >> 31)) >>> 0;
  for (; rest > 127; rest >>>= 7) out.push((rest & 127) | 128);
  out.push(rest);
}

function writeHex(out: number[], hex: string) {
  for (let i = 0; i < hex.length; i += 2) out.push(parseInt(hex.slice(i, i + 2), 16));
}

function writeSamples(out: number[], points: Float32Array) {
  let [x, y, pressure, velocityX, velocityY] = [0, 0, 0, 0, 0];
  for (let i = 0; i < points.length; i += POINT_STRIDE) {
    const dx = Math.round(points[i]! * STEPS_PER_UNIT) - x;
    const dy = Math.round(points[i + 1]! * STEPS_PER_UNIT) - y;
    const dp = Math.round(points[i + 2]! * PRESSURE_STEPS) - pressure;
    const ax = dx - velocityX;
    const ay = dy - velocityY;
    if (Math.abs(ax) < MOTION_BIAS && Math.abs(ay) < MOTION_BIAS && Math.abs(dp) < PRESSURE_BIAS) {
      const word = ((dp + PRESSURE_BIAS) << 12) | ((ax + MOTION_BIAS) << 6) | (ay + MOTION_BIAS);
      out.push(word >> 8, word & 255);
    } else {
      out.push(ESCAPE);
      writeVarint(out, ax);
      writeVarint(out, ay);
      writeVarint(out, dp);
    }
    x += dx;
    y += dy;
    pressure += dp;
    // The first sample is a position, not a movement.
    velocityX = i === 0 ? 0 : dx;
    velocityY = i === 0 ? 0 : dy;
  }
}

/** Lossless for strokes on the grid of `snapToGrid` and `snapPressure`, as all drawn strokes are. */
export function encodeStroke({ id, tool, color, width, points }: Stroke): Uint8Array {
  const isUuid = UUID.test(id);
  const out = [VERSION, (tool === 'highlighter' ? FLAG.highlighter : 0) | (isUuid ? 0 : FLAG.textId)];
  if (isUuid) {
    writeHex(out, id.replace(/-/g, ''));
  } else {
    writeVarint(out, id.length);
    for (let i = 0; i < id.length; i++) writeVarint(out, id.charCodeAt(i));
  }
  writeHex(out, color.slice(1));
  writeVarint(out, Math.round(width * STEPS_PER_UNIT));
  writeVarint(out, points.length / POINT_STRIDE);
  writeSamples(out, points);
  const sum = checksum(out, out.length);
  out.push(sum >> 8, sum & 255);
  return new Uint8Array(out);
}

/** Reads zeros past the end; the caller checks where it stopped. */
class Reader {
  at = 0;
  constructor(readonly bytes: Uint8Array) {}

  byte(): number {
    return this.bytes[this.at++] ?? 0;
  }

  varint(): number {
    let value = 0;
    for (let shift = 0, byte = 128; byte > 127; shift += 7) {
      byte = this.byte();
      value |= (byte & 127) << shift;
    }
    return (value >>> 1) ^ -(value & 1);
  }

  hex(count: number): string {
    let text = '';
    for (let i = 0; i < count; i++) text += HEX[this.byte()];
    return text;
  }

  text(): string {
    let text = '';
    for (let left = this.varint(); left > 0 && this.at < this.bytes.length; left--)
      text += String.fromCharCode(this.varint());
    return text;
  }
}

function readSamples(reader: Reader, count: number): Float32Array {
  const { bytes } = reader;
  const points = new Float32Array(count * POINT_STRIDE);
  let [x, y, pressure, velocityX, velocityY] = [0, 0, 0, 0, 0];
  for (let i = 0; i < points.length; i += POINT_STRIDE) {
    const high = bytes[reader.at++]!;
    if (high === ESCAPE) {
      velocityX += reader.varint();
      velocityY += reader.varint();
      pressure += reader.varint();
    } else {
      const word = (high << 8) | bytes[reader.at++]!;
      velocityX += ((word >> 6) & 63) - MOTION_BIAS;
      velocityY += (word & 63) - MOTION_BIAS;
      pressure += (word >> 12) - PRESSURE_BIAS;
    }
    points[i] = (x += velocityX) / STEPS_PER_UNIT;
    points[i + 1] = (y += velocityY) / STEPS_PER_UNIT;
    points[i + 2] = pressure / PRESSURE_STEPS;
    if (i === 0) velocityX = velocityY = 0;
  }
  return points;
}

/** Undefined when the bytes are damaged or of an unknown version. Never throws. */
export function decodeStroke(bytes: Uint8Array): Stroke | undefined {
  const end = bytes.length - CHECKSUM_BYTES;
  if (end < 1 || checksum(bytes, end) !== ((bytes[end]! << 8) | bytes[end + 1]!)) return undefined;
  const reader = new Reader(bytes);
  if (reader.byte() !== VERSION) return undefined;
  const flags = reader.byte();
  const id =
    flags & FLAG.textId
      ? reader.text()
      : reader.hex(UUID_BYTES).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  const color = `#${reader.hex(3).toUpperCase()}`;
  const width = reader.varint() / STEPS_PER_UNIT;
  const count = reader.varint();
  if (width <= 0 || count < 1 || count > end) return undefined;
  const points = readSamples(reader, count);
  const tool = flags & FLAG.highlighter ? 'highlighter' : 'pen';
  return reader.at === end ? { id, tool, color, width, points } : undefined;
}
