import fs from 'node:fs';
import vm from 'node:vm';

/** The own properties of each built-in of a bare Hermes 250829098.0.17. */
const builtIns = JSON.parse(fs.readFileSync(new URL('builtIns.json', import.meta.url), 'utf8'));

function hermesContext() {
  const context = vm.createContext(vm.constants.DONT_CONTEXTIFY);
  const found = Object.entries(builtIns).map(([path, names]) => [
    vm.runInContext(`try { ${path} } catch {}`, context) ?? {},
    names.split(' '),
  ]);
  for (const [object, names] of found)
    for (const key of Object.getOwnPropertyNames(object))
      if (!names.includes(key) && key !== 'stackTraceLimit') Reflect.deleteProperty(object, key);
  const { Collator, DateTimeFormat, NumberFormat } = Intl;
  return Object.assign(context, {
    TextEncoder,
    Intl: { Collator, DateTimeFormat, NumberFormat },
    HermesInternal: { hasPromise: () => true },
  });
}

/** The app's JavaScript runtime, and the one on the UI thread. */
export const [app, ui] = [hermesContext(), hermesContext()];

/** Every method that is not given does nothing. */
export const inert = (given = {}, nothing = () => ({})) =>
  new Proxy(given, {
    get: (_, key) => (key in given || /^(then|_|Symbol)/.test(String(key)) ? given[key] : nothing),
  });
