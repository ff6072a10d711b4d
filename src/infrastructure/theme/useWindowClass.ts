import { useWindowDimensions } from 'react-native';

/** What the window's size allows. The device's own size and orientation never matter. */
export function useWindowClass() {
  const { width, height, fontScale } = useWindowDimensions();
  const wide = width >= 900;
  const short = height < 500;
  return {
    width,
    height,
    fontScale,
    /** The Side Menu stands open, and sheets become panels. */
    wide,
    tablet: Math.min(width, height) >= 600,
    /** Such as a phone on its side. */
    short,
    /** A panel leaves enough of the screen beside it to go on using it. */
    roomForPanel: wide || (short && width >= 700),
    landscape: width > height,
  };
}
