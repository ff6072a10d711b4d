import { getNetworkStateAsync } from 'expo-network';

import { logged } from '@/src/shared/log';

/** Asks the system, and makes no request. When it cannot tell, the device counts as online. */
export async function isOffline(): Promise<boolean> {
  const state = await getNetworkStateAsync().catch(logged('Asking for the network state'));
  return state?.isConnected === false;
}
