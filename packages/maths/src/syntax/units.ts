const NAMES = `
  mmHg kWh kcal MeV keV GeV mol rad rpm atm bar psi min hrs mph kph kPa MPa GPa kHz MHz GHz ohms ohm lbs cal
  kg mg μg km cm mm μm nm ms μs ns hr Hz Pa kN MN kJ MJ kW MW mW kV mV mA μA kΩ MΩ μF nF pF mH μH uF uH uA uC μC nC mL ml
  kNm kohm eV Nm Wb dB ft yd mi lb oz °C °F m s g h N J W V A K L C F H T Ω`
  .trim()
  .split(/\s+/);

const NAME = `(?:${NAMES.join('|')})(?![A-Za-z_(])`;
const FACTOR = String.raw`${NAME}(?:\^(?:-?\d|\{-?\d\}|\(-?\d\))|(?<=/s|[/ck]m)[23])?`;
const PRODUCT = String.raw`${FACTOR}(?:(?:[ *·⋅]|\\cdot ?)${FACTOR}){0,3}`;
const UNIT = new RegExp(String.raw`${PRODUCT}(?:/(?:${FACTOR}|\(${PRODUCT}\))){0,2}(?!\d)`, 'y');

/** Written against a number, these are more often variables: 5m, 2mg, 3ml. */
const ALSO_VARIABLES = /^(?:[A-Za-z]|mg|ml|mA|mV|ms|ns|mi|ft|hr)(?![A-Za-zΩ])/;

export interface Unit {
  length: number;
  latex: string;
  /** False when the same letters could well be variables. */
  certain: boolean;
}

/** The unit that starts at `index`, such as kg or m/s^2. */
export function unitAt(text: string, index: number): Unit | undefined {
  UNIT.lastIndex = index;
  const typed = UNIT.exec(text)?.[0];
  if (!typed) return undefined;
  const body = typed
    // Text that is copied from a PDF loses its raised digits: m/s2.
    .replace(/(?<=[sm])[23]/g, '^$&')
    .replace(/\^[{(]?(-?\d)(?:\}|(?<=\(-?\d)\))?/g, '^{$1}')
    .replace(/\\cdot ?|[ *·⋅]/g, '\\cdot ')
    .replace(/ohms?|Ω/g, '\\Omega ')
    .replace(/μ/g, '\\mu ')
    .replace(/°/g, '{}^{\\circ}');
  return {
    length: typed.length,
    latex: `\\,\\mathrm{${body.trim()}}`,
    certain: !ALSO_VARIABLES.test(typed) || /\/(?:s|h|[A-Za-z]{2}|\()|s\^[{(]?-/.test(typed),
  };
}
