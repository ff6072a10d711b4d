import { Chip, ChipRow } from './Chip';
import type { ChoiceProps } from './Segments';

/** One choice among more options than segments can hold. */
export function ChoiceChips<Value extends string>({
  label,
  options,
  labelOf,
  value,
  onChange,
  testID,
}: ChoiceProps<Value>) {
  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={labelOf(option)}
          selected={option === value}
          testID={testID && `${testID}-${option}`}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipRow>
  );
}
