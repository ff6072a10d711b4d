import { StyleSheet } from 'react-native';

let currentFibers = new WeakMap();

/** Call it after each commit. */
export function forgetQueriedTree() {
  currentFibers = new WeakMap();
}

/** Takes two costs out of the test renderer's elements, which are polled many times between commits. */
export function speedUpQueries(element: object) {
  const prototype = Object.getPrototypeOf(element);
  if (prototype.toJSON) return;

  // Otherwise each failed expectation prints the whole React tree, which takes seconds.
  prototype.toJSON = function describe() {
    return `<${this.type} ${this.props.testID ?? ''}>`;
  };

  // The renderer walks up to the root at every look at an element's props or children.
  const findCurrentFiber = prototype._currentFiber;
  prototype._currentFiber = function cached() {
    if (!currentFibers.has(this)) currentFibers.set(this, findCurrentFiber.call(this));
    return currentFibers.get(this);
  };
}

const hidesItsContent = ({ props }) =>
  props.testID !== 'layer' &&
  Boolean(
    props['aria-hidden'] ||
    props.accessibilityElementsHidden ||
    props.importantForAccessibility === 'no-hide-descendants' ||
    StyleSheet.flatten(props.style)?.display === 'none',
  );

export function isOutOfSight(element, { cache = new WeakMap() } = {}) {
  if (!cache.has(element))
    cache.set(
      element,
      hidesItsContent(element) || (element.parent !== null && isOutOfSight(element.parent, { cache })),
    );
  return cache.get(element);
}
