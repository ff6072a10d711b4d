import { useWindowDimensions } from 'react-native';

/** What the window's size allows. The device's own size and orientation never matter. */
export function useWindowClass() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    fontScale,
    /** The Side Menu stands open, and sheets become panels. */
    wide: width >= 900,
    tablet: Math.min(width, height) >= 600,
    /** Such as a phone on its side. */
    short: height < 500,
    landscape: width > height,
  };
}
