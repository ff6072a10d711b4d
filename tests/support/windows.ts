export interface WindowSize {
  width: number;
  height: number;
}

export const WINDOWS = {
  overlay: { width: 320, height: 700 },
  phone: { width: 390, height: 844 },
  phoneOnItsSide: { width: 844, height: 390 },
  halfSplit: { width: 507, height: 1024 },
  twoThirdsSplit: { width: 694, height: 1024 },
  tablet: { width: 1024, height: 768 },
  largeTablet: { width: 1366, height: 1024 },
} satisfies Record<string, WindowSize>;
