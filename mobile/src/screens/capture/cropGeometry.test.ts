import fc from 'fast-check';
import { CORNERS, dragFrame, pixelsOf, turnCrop, turnedSize, UNCROPPED, type Grip } from './cropGeometry';

test('a turn keeps the same part of the picture', () => {
  const topLeft = { turns: 0, frame: { left: 0, top: 0, right: 0.5, bottom: 0.25 } };
  const turned = turnCrop(topLeft, true);
  expect(pixelsOf({ width: 800, height: 400 }, turned)).toEqual({
    originX: 300,
    originY: 0,
    width: 100,
    height: 400,
  });
  expect(turnCrop(turned, false)).toEqual(topLeft);
});

test('no drags and turns give an empty crop or one outside the picture', () => {
  const distance = fc.double({ min: -2, max: 2, noNaN: true });
  const drag = fc.tuple(
    fc.constantFrom(...([...Object.keys(CORNERS), 'whole'] as Grip[])),
    distance,
    distance,
  );
  const side = fc.integer({ min: 1, max: 3200 });
  fc.assert(
    fc.property(
      fc.record({ width: side, height: side }),
      fc.array(fc.oneof(drag, fc.boolean())),
      (size, steps) => {
        let crop = UNCROPPED;
        for (const step of steps) {
          crop = Array.isArray(step)
            ? { ...crop, frame: dragFrame(crop.frame, ...step) }
            : turnCrop(crop, step);
        }
        const { originX, originY, width, height } = pixelsOf(size, crop);
        const turned = turnedSize(size, crop.turns);
        expect(Math.min(originX, originY, width - 1, height - 1)).toBeGreaterThanOrEqual(0);
        expect(originX + width).toBeLessThanOrEqual(turned.width);
        expect(originY + height).toBeLessThanOrEqual(turned.height);
      },
    ),
    { seed: 5, numRuns: 500 },
  );
});
