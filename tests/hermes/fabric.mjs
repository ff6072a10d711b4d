import { app, inert } from './runtimes.mjs';

export const WINDOW = { x: 0, y: 0, width: 390, height: 844, scale: 2, fontScale: 1 };

// Fabric without layout: every view is as large as the window.
const shadows = new WeakMap();
let tree = [];
let dispatch;
function shadow(view) {
  const node = new app.Object();
  shadows.set(node, view);
  return node;
}
function clone(node, changes, children = shadows.get(node).children) {
  const { handle, props } = shadows.get(node);
  return shadow({ handle, props: { ...props, ...changes }, children });
}
const views = (nodes) => nodes.flatMap((node) => [shadows.get(node), ...views(shadows.get(node).children)]);
export const fabric = inert({
  createNode(_tag, _name, _root, props, handle) {
    if (props?.onLayout) setImmediate(dispatch, handle, 'topLayout', { layout: WINDOW });
    return shadow({ handle, props: props ?? {}, children: [] });
  },
  cloneNodeWithNewProps: clone,
  cloneNodeWithNewChildren: (node) => clone(node, {}, []),
  cloneNodeWithNewChildrenAndProps: (node, changes) => clone(node, changes, []),
  appendChild: (node, child) => shadows.get(node).children.push(child),
  createChildSet: () => [],
  appendChildToSet: (set, child) => set.push(child),
  completeRoot: (_root, nodes) => (tree = nodes),
  registerEventHandler: (handler) => (dispatch = handler),
  measureLayout: (_node, _within, _fail, done) => done(0, 0, WINDOW.width, WINDOW.height),
});

export const mountedViews = () => views(tree);

export function tap({ handle }) {
  const touch = {
    identifier: 0,
    target: handle.stateNode.canonical.nativeTag,
    pageX: 1,
    pageY: 1,
    timestamp: 1,
  };
  dispatch(handle, 'topTouchStart', { ...touch, changedTouches: [touch], touches: [touch] });
  dispatch(handle, 'topTouchEnd', { ...touch, changedTouches: [touch], touches: [] });
}
