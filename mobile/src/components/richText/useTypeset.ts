import type { Typeset } from './typeset';

let loaded: Typeset | undefined;

/** As it loads, MathJax reads two fields that React Native's navigator lacks. They are lent only for that. */
function load(): Typeset {
  const device: object = globalThis.navigator ?? {};
  const lent = ['appVersion', 'userAgent'].filter((name) => !(name in device));
  for (const name of lent) Reflect.set(device, name, '');
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would run at launch
    return (require('./typeset') as typeof import('./typeset')).typeset;
  } finally {
    for (const name of lent) Reflect.deleteProperty(device, name);
  }
}

function loadOnce(): Typeset {
  loaded ??= load();
  return loaded;
}

/** MathJax is large, so it is evaluated when the first formula is shown. */
export function useTypeset(): Typeset | undefined {
  return loadOnce();
}
