const { yoga } = globalThis.testHost;

const EDGES = { '': 'ALL', Horizontal: 'HORIZONTAL', Vertical: 'VERTICAL' };
const SIDES = ['Left', 'Top', 'Right', 'Bottom', 'Start', 'End'];
const NUMBERS =
  'width height minWidth minHeight maxWidth maxHeight flex flexGrow flexShrink flexBasis aspectRatio';
const KEYWORDS = {
  flexDirection: 'FLEX_DIRECTION',
  flexWrap: 'WRAP',
  justifyContent: 'JUSTIFY',
  alignItems: 'ALIGN',
  alignSelf: 'ALIGN',
  alignContent: 'ALIGN',
  display: 'DISPLAY',
  overflow: 'OVERFLOW',
  direction: 'DIRECTION',
};

const setterName = (property: string) => `set${property[0].toUpperCase()}${property.slice(1)}`;
const constant = (prefix: string, word: string) =>
  yoga[`${prefix}_${word.replace('nowrap', 'no-wrap').replace('-', '_').toUpperCase()}`];

/** For each style property that affects layout, how to give it to a Yoga node. */
const setters = {
  position: (node, word) => node.setPositionType(constant('POSITION_TYPE', word)),
  inset: (node, value) => node.setPosition(yoga.EDGE_ALL, value),
  gap: (node, value) => node.setGap(yoga.GUTTER_ALL, value),
  rowGap: (node, value) => node.setGap(yoga.GUTTER_ROW, value),
  columnGap: (node, value) => node.setGap(yoga.GUTTER_COLUMN, value),
};
for (const property of NUMBERS.split(' ')) {
  setters[property] = (node, value) => node[setterName(property)](value);
}
for (const [property, prefix] of Object.entries(KEYWORDS)) {
  setters[property] = (node, word) => node[setterName(property)](constant(prefix, word));
}
for (const [suffix, name] of [...Object.entries(EDGES), ...SIDES.map((side) => [side, side])]) {
  const edge = constant('EDGE', name);
  setters[`margin${suffix}`] = (node, value) => node.setMargin(edge, value);
  setters[`padding${suffix}`] = (node, value) => node.setPadding(edge, value);
  setters[`border${suffix}Width`] = (node, value) => node.setBorder(edge, value);
  if (SIDES.includes(suffix)) setters[suffix.toLowerCase()] = (node, value) => node.setPosition(edge, value);
}

const config = yoga.Config.create();
config.setPointScaleFactor(2);
// React Native keeps Yoga's old behaviour.
config.setErrata(yoga.ERRATA_ALL);

export const createYogaNode = () => yoga.Node.create(config);

export function layoutEntries(style: object) {
  return Object.entries(style).filter(([property, value]) => property in setters && value != null);
}

export function applyStyle(node, entries: [string, unknown][]) {
  const styled = createYogaNode();
  for (const [property, value] of entries) setters[property](styled, value);
  node.copyStyle(styled);
  styled.free();
}
