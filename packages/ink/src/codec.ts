import { clamp } from './box';
import { GOLOMB_LIMIT, readGolombRun, unzigzag, writeGolombRun, zigzag } from './golomb';
import { PRESSURE_STEPS, STEPS_PER_UNIT } from './stroke';
import { POINT_STRIDE, type Stroke } from './types';

/*
 * version, flags, id, colour (3 bytes), width, sample count, samples, checksum (2 bytes).
 * The first sample is stored whole. After it come each sample's change of velocity, which is small since
 * handwriting is smooth, and then each one's change of pressure.
 */
const VERSION = 1;
const FLAG = { highlighter: 1, textId: 2 } as const;
/** Far off the page, and near enough that no change of velocity passes the coder's limit. */
const FARTHEST_STEP = GOLOMB_LIMIT / 8;
const CHECKSUM_BYTES = 2;
const UUID_BYTES = 16;
const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const HEX = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));

/** The 32-bit FNV-1a hash of the first `length` bytes. Stored data depends on it. */
export function fnv1a(bytes: ArrayLike<number>, length = bytes.length): number {
  let hash = 0x811c9dc5;
  for (let i = 0; i < length; i++) hash = Math.imul(hash ^ bytes[i]!, 0x01000193);
  return hash >>> 0;
}

function checksum(bytes: ArrayLike<number>, length: number): number {
  const hash = fnv1a(bytes, length);
  return ((hash >>> 16) ^ hash) & 0xffff;
}

function writeVarint(out: number[], signed: number) {
  let rest = zigzag(signed);
  for (; rest > 127; rest >>>= 7) out.push((rest & 127) | 128);
  out.push(rest);
}

function writeHex(out: number[], hex: string) {
  for (let i = 0; i < hex.length; i += 2) out.push(parseInt(hex.slice(i, i + 2), 16));
}

function writeSamples(out: number[], points: Float32Array) {
  const stepAt = (index: number) =>
    clamp(Math.round(points[index]! * STEPS_PER_UNIT), -FARTHEST_STEP, FARTHEST_STEP);
  const pressureAt = (index: number) => Math.round(points[index]! * PRESSURE_STEPS);
  let [x, y, pressure, velocityX, velocityY] = [stepAt(0), stepAt(1), pressureAt(2), 0, 0];
  for (const value of [x, y, pressure]) writeVarint(out, value);
  const motion: number[] = [];
  const presses: number[] = [];
  for (let i = POINT_STRIDE; i < points.length; i += POINT_STRIDE) {
    const dx = stepAt(i) - x;
    const dy = stepAt(i + 1) - y;
    const change = pressureAt(i + 2) - pressure;
    motion.push(dx - velocityX, dy - velocityY);
    presses.push(change);
    x += velocityX = dx;
    y += velocityY = dy;
    pressure += change;
  }
  writeGolombRun(out, motion);
  writeGolombRun(out, presses);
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
  constructor(private readonly bytes: Uint8Array) {}

  byte(): number {
    return this.bytes[this.at++] ?? 0;
  }

  varint(): number {
    let value = 0;
    for (let shift = 0, byte = 128; byte > 127; shift += 7) {
      byte = this.byte();
      value |= (byte & 127) << shift;
    }
    return unzigzag(value);
  }

  golombRun(count: number): Int32Array {
    const values = new Int32Array(count);
    this.at = readGolombRun(this.bytes, this.at, values);
    return values;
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
  let [x, y, pressure, velocityX, velocityY] = [reader.varint(), reader.varint(), reader.varint(), 0, 0];
  const motion = reader.golombRun(2 * (count - 1));
  const presses = reader.golombRun(count - 1);
  const points = new Float32Array(count * POINT_STRIDE);
  for (let sample = 0, at = 0; sample < count; sample++) {
    if (sample > 0) {
      x += velocityX += motion[2 * sample - 2]!;
      y += velocityY += motion[2 * sample - 1]!;
      pressure += presses[sample - 1]!;
    }
    points[at++] = x / STEPS_PER_UNIT;
    points[at++] = y / STEPS_PER_UNIT;
    points[at++] = pressure / PRESSURE_STEPS;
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
  if (width <= 0 || count < 1 || count > end * 8) return undefined;
  const points = readSamples(reader, count);
  const tool = flags & FLAG.highlighter ? 'highlighter' : 'pen';
  return reader.at === end ? { id, tool, color, width, points } : undefined;
}
