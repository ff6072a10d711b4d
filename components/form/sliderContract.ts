export interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  /** The least value lies on the right. */
  inverted?: boolean;
  /** Follows the thumb. */
  onChange: (value: number) => void;
  /** Called when the thumb is let go. */
  onCommit?: (value: number) => void;
  testID?: string;
}
