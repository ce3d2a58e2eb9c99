import { describe, expect, it } from 'vitest';
import { Camera } from './camera';

function cameraOf(width: number, height: number) {
  const camera = new Camera();
  camera.resize({ width, height, pixelRatio: 3 });
  return camera;
}

describe('the camera', () => {
  it('zooms from 0.5× to 4×', () => {
    const camera = cameraOf(900, 700);
    camera.zoomBy(100);
    expect(camera.transform.scale).toBe(4);
    camera.zoomBy(0.001);
    expect(camera.transform.scale).toBe(0.5);
  });

  it.each([320, 390, 800, 1180])('fits the whole width at 0.5× in a view of %i points', (width) => {
    const camera = cameraOf(width, 700);
    camera.zoomBy(0.5);
    const { x, width: visible } = camera.visibleBox;
    expect(x).toBeLessThanOrEqual(0);
    expect(x + visible).toBeGreaterThanOrEqual(1600 - 1e-6);
  });

  it('keeps the point between the fingers under them', () => {
    const camera = cameraOf(390, 600);
    const before = camera.toPage({ x: 200, y: 300 });
    camera.pinch({ x: 200, y: 300 }, { x: 180, y: 250 }, 2.5);
    const after = camera.toPage({ x: 180, y: 250 });
    expect(Math.hypot(after.x - before.x, after.y - before.y)).toBeLessThan(0.3);
  });

  it('stops at the edges, and further down by what a sheet covers', () => {
    const camera = cameraOf(800, 600);
    camera.setBottomInset(200);
    camera.panBy(-1e6, -1e6);
    expect(camera.view).toEqual({ x: 800, y: 2000, zoom: 1 });
    camera.setBottomInset(0);
    expect(camera.view.y).toBe(1800);
  });

  it.each([
    { x: 1200, y: 2300, width: 300, height: 60 },
    { x: 100, y: 900, width: 1400, height: 80 },
  ])('reveals %o above a sheet', (box) => {
    const camera = cameraOf(390, 600);
    camera.setBottomInset(350);
    camera.reveal(box);
    const [low, high] = [camera.toPage({ x: 0, y: 0 }), camera.toPage({ x: 390, y: 250 })];
    expect([
      low.x <= box.x,
      low.y <= box.y,
      high.x >= box.x + box.width,
      high.y >= box.y + box.height,
    ]).not.toContain(false);
  });

  it('does not move to reveal what is in view', () => {
    const camera = cameraOf(800, 600);
    camera.setView({ x: 100, y: 100, zoom: 2 });
    camera.reveal({ x: 200, y: 200, width: 50, height: 50 });
    expect(camera.view).toEqual({ x: 100, y: 100, zoom: 2 });
  });
});
