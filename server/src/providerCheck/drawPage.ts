import { LIMITS } from '@whiteboard/contract';
import type { Picture } from '@whiteboard/contract/model';
import type { Stroke } from '@whiteboard/ink';
import { numberPaths } from '@whiteboard/ink/marks';
import { planSnapshot } from '@whiteboard/ink/snapshot';
import { PNG } from 'pngjs';

type Path = readonly (readonly [x: number, y: number])[];

/** One digit high, about the origin. */
// prettier-ignore
const SIGNS: Record<string, Path[]> = {
  x: [[[-0.25, -0.15], [0.25, 0.5]], [[0.25, -0.15], [-0.25, 0.5]]],
  '+': [[[-0.28, 0.1], [0.28, 0.1]], [[0, -0.18], [0, 0.38]]],
  '-': [[[-0.25, 0.1], [0.25, 0.1]]],
  '=': [[[-0.28, -0.02], [0.28, -0.02]], [[-0.28, 0.24], [0.28, 0.24]]],
  '(': [[[0.15, -0.65], [-0.05, -0.3], [-0.1, 0], [-0.05, 0.3], [0.15, 0.65]]],
  ')': [[[-0.15, -0.65], [0.05, -0.3], [0.1, 0], [0.05, 0.3], [-0.15, 0.65]]],
};
const SYMBOL_HEIGHT = 36;
const SLANT = 0.15;

/** One line of digits, x and signs, in a neat hand. */
export function writeLine(line: string, row: number): Stroke[] {
  return [...line].flatMap((symbol, column) => {
    const [left, middle] = [140 + SYMBOL_HEIGHT * column, 100 + 85 * row + 3 * Math.sin(2 * column + row)];
    return (SIGNS[symbol] ?? numberPaths(Number(symbol), [0, 0], 1)).map((path, part): Stroke => {
      const points = path.flatMap(([x, y]) => [
        left + SYMBOL_HEIGHT * (x - SLANT * y),
        middle + SYMBOL_HEIGHT * y,
        0.5,
      ]);
      return {
        id: `${row}-${column}-${part}`,
        tool: 'pen',
        color: '#000000',
        width: 3,
        points: Float32Array.from(points),
      };
    });
  });
}

/** Writes the lines, and numbers them as the app does. */
export function drawPage(lines: string[]): Picture {
  const written = lines.map(writeLine);
  const { crop, scale, width, height, numbers } = planSnapshot(written.flat(), written, LIMITS.imageSide)!;
  const png = new PNG({ width, height });
  png.data.fill(255);
  for (const { points, color } of [...written.flat(), ...numbers]) {
    const pixel = Buffer.from(color.slice(1), 'hex');
    for (let at = 3; at < points.length; at += 3) {
      const [fromX, fromY, , toX, toY] = points.subarray(at - 3, at + 2) as unknown as [
        number,
        number,
        number,
        number,
        number,
      ];
      const steps = Math.ceil(2 * scale * Math.hypot(toX - fromX, toY - fromY)) || 1;
      for (let step = 0; step <= steps; step++) {
        const x = Math.round(scale * (fromX + ((toX - fromX) * step) / steps - crop.x));
        const y = Math.round(scale * (fromY + ((toY - fromY) * step) / steps - crop.y));
        for (const row of [y - 1, y, y + 1])
          for (const column of [x - 1, x, x + 1]) pixel.copy(png.data, 4 * (row * width + column));
      }
    }
  }
  return { base64: PNG.sync.write(png).toString('base64'), mediaType: 'image/png' };
}
