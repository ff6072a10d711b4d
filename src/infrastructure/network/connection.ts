import { getNetworkStateAsync, isAirplaneModeEnabledAsync } from 'expo-network';
import { Platform } from 'react-native';

import { logged } from '@/src/shared/log';

/** Good enough to explain a failure. It asks the system, and makes no request. */
export async function seemsOffline(): Promise<boolean> {
  const state = await getNetworkStateAsync().catch(logged('Asking for the network state'));
  return state?.isConnected === false;
}

/** Android may tell an app that has no network permission that it is offline for good. */
export const isSurelyOffline = (): Promise<boolean> =>
  Platform.OS === 'android' ? isAirplaneModeEnabledAsync() : seemsOffline();
