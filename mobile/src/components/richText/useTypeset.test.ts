import { useTypeset } from './useTypeset';

test("MathJax loads beside React Native's bare navigator, and leaves it as it was", () => {
  Object.defineProperty(globalThis, 'navigator', { value: { product: 'ReactNative' }, configurable: true });
  expect(window.navigator).toBe(navigator);
  expect(useTypeset()?.('x^2', false)?.svg).toContain('<path');
  expect(navigator).toEqual({ product: 'ReactNative' });
});
