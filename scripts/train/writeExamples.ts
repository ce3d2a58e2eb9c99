// A process of its own, so that several can share the cores: NETWORK SYMBOLS SEED LINES OUT GROUPING_WEIGHTS
import { openSync, readFileSync, writeSync } from 'node:fs';
import {
  Dice,
  groupExamples,
  layoutExamples,
  Library,
  Perceptron,
  shapeExamples,
} from '@whiteboard/handwriting/training';
import { readSymbols } from './symbols';

const [network, symbols, seed, lines, out, grouping] = process.argv.slice(2) as [
  string,
  string,
  string,
  string,
  string,
  string,
];
const examples =
  network === 'layout'
    ? layoutExamples(new Perceptron(JSON.parse(readFileSync(grouping, 'utf8'))))
    : network === 'shapes'
      ? shapeExamples
      : groupExamples;
const library = new Library(readSymbols(symbols));
const dice = new Dice(Number(seed));

const file = openSync(out, 'w');
for (let line = 0; line < Number(lines); line++) {
  writeSync(file, Buffer.concat(examples(dice, library).map((part) => new Uint8Array(part))));
}
