/** A mouse's notches are this many points and all alike. A trackpad's glide fades instead. */
export const WHEEL_NOTCH = 100;

export interface WheelTick {
  /** In points, positive to the right and down. */
  byX: number;
  byY: number;
  /** The pointer, from the view's top left. */
  x: number;
  y: number;
  /** Control is held, which is also how a browser reports a pinch on a trackpad. */
  zoom: boolean;
  /** In milliseconds. */
  time: number;
}
