import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { Screen } from '@/components/ui/Screen';

/** Takes the place of an editor whose books were deleted, and closes its screen. */
export function Gone() {
  const navigation = useNavigation();
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) navigation.goBack();
  }, [focused, navigation]);
  return <Screen />;
}
