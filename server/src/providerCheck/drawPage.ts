import { LIMITS } from '@whiteboard/contract';
import type { Picture } from '@whiteboard/contract/model';
import type { Stroke } from '@whiteboard/ink';
import { handwrite } from '@whiteboard/ink/hand';
import { planSnapshot } from '@whiteboard/ink/snapshot';
import { PNG } from 'pngjs';

const strokesOf = (line: string, row: number): Stroke[] =>
  handwrite(line, 140, 80 + 90 * row).map((path, index) => ({
    id: `${row}-${index}`,
    tool: 'pen',
    color: '#000000',
    width: 3,
    points: Float32Array.from(path.flatMap(([x, y]) => [x, y, 0.5])),
  }));

/** Writes the lines, and numbers them as the app does. */
export function drawPage(lines: string[]): Picture {
  const written = lines.map(strokesOf);
  const { crop, scale, width, height, numbers } = planSnapshot(written.flat(), written, LIMITS.imageSide)!;
  const png = new PNG({ width, height });
  png.data.fill(255);
  for (const { points, color } of [...written.flat(), ...numbers]) {
    const pixel = Buffer.from(color.slice(1), 'hex');
    for (let at = 3; at < points.length; at += 3) {
      const [fromX = 0, fromY = 0, , toX = 0, toY = 0] = points.subarray(at - 3, at + 2);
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
