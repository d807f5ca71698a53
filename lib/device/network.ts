import { getNetworkStateAsync } from 'expo-network';

import type { Services } from '@/lib/services/types';

export const network: Services['network'] = {
  async isOnline() {
    const { isConnected, isInternetReachable } = await getNetworkStateAsync();
    return isConnected === true && isInternetReachable !== false;
  },
};
