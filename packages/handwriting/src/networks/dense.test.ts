import { expect, it } from 'vitest';
import { Dice } from '../../training';
import { Dense } from './dense';

it('agrees with plain arithmetic, also when every weight and input is at its largest', () => {
  const dice = new Dice(1);
  for (let trial = 0; trial < 40; trial++) {
    const isExtreme = trial < 4;
    const [inputs, outputs] = [isExtreme ? 1000 : dice.whole(1, 60), dice.whole(1, 9)];
    const weights = dice.times(inputs * outputs, inputs * outputs, (at) =>
      isExtreme ? (trial & (1 << ((at % outputs) % 2)) ? 127 : -127) : dice.whole(-127, 127),
    );
    const input = dice.times(inputs, inputs, (at) =>
      isExtreme || at === 0 ? 255 : dice.chance(0.5) ? 0 : dice.whole(-255, 255),
    );
    const layer = new Dense({
      weights: btoa(String.fromCharCode(...weights.map((weight) => weight + 128))),
      scales: new Array(outputs).fill(0.5),
      biases: new Array(outputs).fill(3),
    });
    const expected = dice.times(outputs, outputs, (output) =>
      input.reduce((sum, value, at) => sum + 0.5 * value * weights[at * outputs + output], 3),
    );
    expect(layer.apply(input)).toEqual(expected);
    expect(layer.apply(input, 0)).toEqual(expected.map((value) => Math.max(0, value)));
  }
});
