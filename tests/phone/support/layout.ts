import { StyleSheet } from 'react-native';

import { device } from './device';
import { applyStyle, createYogaNode, layoutEntries } from './yogaStyle';

/** Lays the test renderer's host views out with Yoga, as a phone does. Text is only estimated. */

export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A host view of the test renderer. */
interface Host {
  tag: 'INSTANCE' | 'TEXT';
  type: string;
  text?: string;
  props: Record<string, never>;
  children: Host[];
  rootContainerInstance: { children: Host[] };
}

const CHARACTER_WIDTH = 0.52;
const INTRINSIC = {
  RCTScrollView: { flexGrow: 1, flexShrink: 1, overflow: 'scroll' },
  KeyboardProvider: { flex: 1 },
  RNSScreen: StyleSheet.absoluteFill,
  RCTSwitch: { width: 51, height: 31 },
  AndroidSwitch: { width: 51, height: 31 },
};

const boxes = new WeakMap<object, ReturnType<typeof newBox>>();

function newBox() {
  return {
    node: createYogaNode(),
    parent: null,
    children: [],
    style: '',
    reported: '',
    scroll: { x: 0, y: 0 },
  };
}

function boxOf(host: object) {
  if (!boxes.has(host)) boxes.set(host, newBox());
  return boxes.get(host);
}

/** The host view behind a queried element or a component's instance. */
export function hostOf(element): Host {
  let fiber = element._fiber ?? element._reactInternals;
  while (typeof fiber.type !== 'string') fiber = fiber.child ?? fiber.alternate.child;
  return fiber.stateNode;
}

/** The style as it is now, running animations included. */
function styleOf(host: Host) {
  const { style, horizontal, jestAnimatedStyle } = host.props;
  const scrolls = host.type === 'RCTScrollView' && horizontal && { flexDirection: 'row' };
  return StyleSheet.flatten([INTRINSIC[host.type], scrolls, style, jestAnimatedStyle?.value]);
}

const textOf = (host: Host): string => host.text ?? host.children.map(textOf).join('');

function measureText(host: Host, available: number) {
  const { fontSize = 14, lineHeight = fontSize * 1.25 } = styleOf(host);
  const { allowFontScaling = true, maxFontSizeMultiplier } = host.props;
  const scale = allowFontScaling ? Math.min(device.window.fontScale, maxFontSizeMultiplier || Infinity) : 1;
  const width = textOf(host).length * fontSize * scale * CHARACTER_WIDTH;
  const lines = available > 0 ? Math.max(1, Math.ceil(width / available)) : 1;
  return {
    width: lines > 1 ? available : width,
    height: Math.min(lines, host.props.numberOfLines || Infinity) * lineHeight * scale,
  };
}

function adopt(parent: object, children: Host[]) {
  const box = boxOf(parent);
  if (children.length === box.children.length && children.every((child, at) => child === box.children[at]))
    return;
  for (const child of box.children) box.node.removeChild(boxOf(child).node);
  children.forEach((child, at) => {
    boxOf(child).parent = parent;
    box.node.insertChild(boxOf(child).node, at);
  });
  box.children = children;
}

/** Brings a view's Yoga node up to date, and those below it. */
function mirror(host: Host, inherited?: object) {
  const box = boxOf(host);
  const isText = host.type === 'Text' || host.type === 'TextInput';
  if (box.props !== host.props || host.props.jestAnimatedStyle || inherited) {
    if (!box.props && host.props.contentOffset) box.scroll = { x: 0, y: 0, ...host.props.contentOffset };
    if (!box.props && isText) box.node.setMeasureFunc((available: number) => measureText(host, available));
    if (isText) box.node.markDirty();
    box.props = host.props;
    const entries = layoutEntries({ ...styleOf(host), ...StyleSheet.flatten(inherited) });
    const style = JSON.stringify(entries);
    if (style !== box.style) applyStyle(box.node, entries);
    box.style = style;
  }
  if (isText) return;
  const children = host.children.filter((child) => child.tag === 'INSTANCE');
  adopt(host, children);
  const { horizontal, contentContainerStyle } = host.props;
  const content = host.type === 'RCTScrollView' && [
    horizontal && { flexDirection: 'row' },
    contentContainerStyle,
  ];
  for (const child of children) mirror(child, content || undefined);
}

function layOut(container: Host['rootContainerInstance']) {
  adopt(container, [...container.children]);
  container.children.forEach((host) => mirror(host));
  boxOf(container).node.calculateLayout(device.window.width, device.window.height);
}

function localFrame(host: object): Frame {
  const { left, top, width, height } = boxOf(host).node.getComputedLayout();
  return { x: left, y: top, width, height };
}

function* hostAndAncestors(host: Host) {
  for (let view = host; view?.tag === 'INSTANCE'; view = boxOf(view).parent) yield view;
}

/** A view's layout relative to an ancestor, or its own size when that is the view itself. */
export function relativeFrame(host: Host, ancestor: Host): Frame {
  layOut(host.rootContainerInstance);
  const frame = { ...localFrame(host), x: 0, y: 0 };
  for (const view of hostAndAncestors(host)) {
    if (view === ancestor) break;
    frame.x += localFrame(view).x;
    frame.y += localFrame(view).y;
  }
  return frame;
}

function transformed(frame: Frame, step: object, own: Frame, origin: number[]): Frame {
  const [[name, amount]] = Object.entries(step);
  const length = (size: number) => (typeof amount === 'string' ? (parseFloat(amount) / 100) * size : amount);
  if (name === 'translateX') return { ...frame, x: frame.x + length(own.width) };
  if (name === 'translateY') return { ...frame, y: frame.y + length(own.height) };
  const across = name === 'scale' || name === 'scaleX' ? amount : 1;
  const down = name === 'scale' || name === 'scaleY' ? amount : 1;
  const xs = [frame.x, frame.x + frame.width].map((x) => origin[0] + (x - origin[0]) * across);
  const ys = [frame.y, frame.y + frame.height].map((y) => origin[1] + (y - origin[1]) * down);
  return {
    x: Math.min(...xs),
    y: Math.min(...ys),
    width: Math.abs(xs[1] - xs[0]),
    height: Math.abs(ys[1] - ys[0]),
  };
}

function originOf(transformOrigin: unknown, own: Frame) {
  if (transformOrigin === undefined) return [own.width / 2, own.height / 2];
  if (Array.isArray(transformOrigin) && typeof transformOrigin[0] === 'number') return transformOrigin;
  if (/^((top|left|0) ?)+$/.test(String(transformOrigin))) return [0, 0];
  throw new Error(`The layout stand-in does not know the transform origin ${transformOrigin}`);
}

/** Where a view is in the window, after transforms and scrolling, and how opaque it is there. */
export function windowFrame(host: Host): Frame & { opacity: number } {
  layOut(host.rootContainerInstance);
  let frame = { ...localFrame(host), x: 0, y: 0 };
  let opacity = 1;
  for (const view of hostAndAncestors(host)) {
    const style = styleOf(view);
    const own = localFrame(view);
    const { scroll } = boxOf(view);
    if (view !== host) frame = { ...frame, x: frame.x - scroll.x, y: frame.y - scroll.y };
    for (const step of [...(style.transform ?? [])].reverse()) {
      frame = transformed(frame, step, own, originOf(style.transformOrigin, own));
    }
    frame = { ...frame, x: frame.x + own.x, y: frame.y + own.y };
    opacity *= style.display === 'none' ? 0 : (style.opacity ?? 1);
  }
  return { ...frame, opacity };
}

/** Scrolls a scroll view as far as its content allows, and tells it so. */
export function scrollHost(host: Host, { x = 0, y = 0 }) {
  layOut(host.rootContainerInstance);
  const [layoutMeasurement, contentSize] = [host, host.children.at(-1)].map(localFrame);
  const within = (offset: number, side: string) =>
    Math.max(0, Math.min(offset, contentSize[side] - layoutMeasurement[side]));
  const contentOffset = { x: within(x, 'width'), y: within(y, 'height') };
  boxOf(host).scroll = contentOffset;
  const nativeEvent = { eventName: 'onScroll', contentOffset, contentSize, layoutMeasurement };
  setImmediate(() => host.props.onScroll?.({ nativeEvent, timeStamp: Date.now() }));
}

/** Sends onLayout to each view of the tree whose frame has changed. */
export function reportLayouts(anyHost: Host) {
  layOut(anyHost.rootContainerInstance);
  const reports = [];
  const collect = (host: Host) => {
    const box = boxOf(host);
    if (host.props.onLayout) {
      const layout = localFrame(host);
      if (JSON.stringify(layout) !== box.reported) reports.push({ host, layout });
      box.reported = JSON.stringify(layout);
    }
    box.children.forEach(collect);
  };
  anyHost.rootContainerInstance.children.forEach(collect);
  for (const { host, layout } of reports) host.props.onLayout?.({ nativeEvent: { layout }, persist() {} });
}
