import { Children, Component, createElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** react-native-pager-view. Its children lie side by side, so that their frames are where a phone's are. */
export default class PagerView extends Component {
  /** A fraction while a page is being dragged. */
  state = { position: this.props.initialPage ?? 0 };
  private scrollEnabled: boolean | undefined;
  private mounted = true;

  componentWillUnmount() {
    this.mounted = false;
  }

  private emit(event: string, nativeEvent: object) {
    if (this.mounted) this.props[event]?.({ nativeEvent: { ...nativeEvent, eventName: event } });
  }

  private scrollTo(position: number) {
    const bounded = Math.max(0, Math.min(position, Children.count(this.props.children) - 1));
    this.setState({ position: bounded });
    this.emit('onPageScroll', { position: Math.floor(bounded), offset: bounded % 1 });
    return bounded;
  }

  private select(page: number) {
    this.emit('onPageSelected', { position: this.scrollTo(page) });
  }

  /** A finger moves the pager by a fraction of a page, towards later children when positive. */
  drag = (pages: number) => {
    if (!(this.scrollEnabled ?? this.props.scrollEnabled ?? true)) return;
    this.emit('onPageScrollStateChanged', { pageScrollState: 'dragging' });
    this.scrollTo(this.state.position + pages);
  };

  release = () => this.setPage(Math.round(this.state.position));

  setPage(page: number) {
    setImmediate(() => {
      this.emit('onPageScrollStateChanged', { pageScrollState: 'settling' });
      this.select(page);
      setImmediate(() => this.emit('onPageScrollStateChanged', { pageScrollState: 'idle' }));
    });
  }

  setPageWithoutAnimation(page: number) {
    setImmediate(() => this.select(page));
  }

  setScrollEnabled(enabled: boolean) {
    this.scrollEnabled = enabled;
  }

  render() {
    const { children, orientation, layoutDirection } = this.props;
    const vertical = orientation === 'vertical';
    const sign = !vertical && layoutDirection === 'rtl' ? -1 : 1;
    const slots = Children.map(children, (child, index) => {
      const shift = `${(index - this.state.position) * sign * 100}%`;
      const transform = [vertical ? { translateY: shift } : { translateX: shift }];
      return <View style={[StyleSheet.absoluteFill, { transform }]}>{child}</View>;
    });
    return createElement('PagerView', { ...this.props, drag: this.drag, release: this.release }, slots);
  }
}
