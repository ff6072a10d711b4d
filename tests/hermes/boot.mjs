// node boot.mjs BUNDLE: boots a release bundle to the library and opens a book, with only Hermes's built-ins.
import fs from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import vm from 'node:vm';

import { mountedViews, tap } from './fabric.mjs';
import { nativeGlobals } from './nativeModules.mjs';
import { app } from './runtimes.mjs';

const [bundle] = process.argv.slice(2);

function fail(problem) {
  console.error(problem?.stack ?? problem);
  process.exit(1);
}
process.on('uncaughtException', fail).on('unhandledRejection', fail);

async function find(name) {
  for (let tries = 0; tries < 600; tries++) {
    const view = mountedViews().find(
      ({ props }) => props.testID === name || props.accessibilityLabel?.startsWith(name),
    );
    if (view) return view;
    await sleep(50);
  }
  fail(`Found no ${name}`);
}

Object.assign(app, nativeGlobals(fail));
vm.runInContext(fs.readFileSync(bundle, 'utf8'), app, bundle);
app.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });
tap(await find('Paper Delta'));
await find('reader');
await sleep(500);
console.log(`${bundle} opens a book`);
process.exit(0);
