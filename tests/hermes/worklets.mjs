import { app, inert, ui } from './runtimes.mjs';

// Worklets run from their source text in the UI runtime, with copies of what they capture.
const builders = new WeakMap();
const build = (ref, side) => builders.get(ref)?.(side);
function serializable(builder) {
  const ref = { __serializableRef: true };
  builders.set(ref, builder);
  return ref;
}
function retained(builder) {
  const built = new Map();
  return serializable((side) => built.get(side) ?? built.set(side, builder(side)).get(side));
}
const fields = (refs, side) =>
  side.Object.fromEntries(Object.entries(refs).map(([key, ref]) => [key, build(ref, side)]));
const primitive = (value) => serializable(() => value);
const object = (refs) => serializable((side) => fields(refs, side));
function onUi(work) {
  work();
  ui.__callMicrotasks?.();
}
export const worklets = inert({
  loadUnpackers: (...parts) =>
    parts.filter((_, at) => at % 3 === 0).forEach((code) => ui.eval(`(${code})`)()),
  createSerializableString: primitive,
  createSerializableNumber: primitive,
  createSerializableBoolean: primitive,
  createSerializableUndefined: primitive,
  createSerializableNull: () => primitive(null),
  createSerializableObject: object,
  createSerializableLEGACY: object,
  createSerializableArray: (refs) => serializable((side) => side.Array.from(refs, (ref) => build(ref, side))),
  createSerializableSet: (refs) => serializable((side) => new side.Set(refs.map((ref) => build(ref, side)))),
  createSerializableRegExp: (...parts) => serializable((side) => new side.RegExp(...parts)),
  createSerializableWorklet: (refs) => retained((side) => side.__valueUnpacker(fields(refs, side))),
  createSerializableInitializer: (refs) => worklets.createSerializableWorklet(refs),
  createSerializableNonWorkletFunction(original) {
    const guard = ui.__remoteFunctionUnpacker(original.name);
    const builder = (side) => (side === app ? original : guard);
    builders.set(guard, builder);
    return serializable(builder);
  },
  createShareable: (_host, initial, _now, decorate) =>
    retained(() => ui.__shareableHostUnpacker(build(initial, ui), build(decorate, ui))),
  scheduleOnUI: (jobs) => setImmediate(() => build(jobs, ui).forEach(onUi)),
  scheduleOnRN: (remote, args) => setImmediate(() => build(remote, app)(...(build(args, app) ?? []))),
  runOnUISync: (job) => build(build(job, ui)(), app),
  runOnRuntimeSyncWithId: (_id, job) => worklets.runOnUISync(job),
  getStaticFeatureFlag: () => false,
});
for (const kind of ['String', 'Number', 'Boolean', 'Undefined', 'Null', 'Array'])
  ui[`_createSerializable${kind}`] = worklets[`createSerializable${kind}`];
Object.assign(ui, {
  global: ui,
  performance,
  _WORKLET: true,
  __RUNTIME_KIND: 2,
  __RUNTIME_NAME: 'UI',
  __workletsModuleProxy: worklets,
  _updateProps() {},
  _maybeFlushUIUpdatesQueue() {},
  _getAnimationTimestamp: () => performance.now(),
  __nativeRequestAnimationFrame: (draw) => setTimeout(onUi, 16, () => draw(performance.now())),
});
