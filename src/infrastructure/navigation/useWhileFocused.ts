import { useIsFocused } from '@react-navigation/native';

import { useAppSelector, type RootState } from '@/src/infrastructure/store/state';

/** A selection that stands still while another screen is in front, so that a hidden list does no work. */
export function useWhileFocused<Value>(select: (state: RootState) => Value): Value {
  const focused = useIsFocused();
  return useAppSelector(select, (previous, next) => !focused || previous === next);
}
