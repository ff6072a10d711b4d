export interface PagerProps {
  /** Later pages lie to the left. */
  reversed: boolean;
  enabled: boolean;
  /** A worklet, called when a finger starts to drag. */
  onGrab(): void;
  /** A worklet. `travel` is in pages forward since the grab; `released` is true once the finger is up. */
  onMove(travel: number, released: boolean): void;
}
