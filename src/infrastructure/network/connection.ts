import { getNetworkStateAsync } from 'expo-network';

/** Asks the system, and makes no request. When it cannot tell, the device counts as online. */
export async function isOffline(): Promise<boolean> {
  const state = await getNetworkStateAsync().catch(() => undefined);
  return state?.isConnected === false;
}
