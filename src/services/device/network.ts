import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from '../types';

export const network: NetworkService = {
  // isInternetReachable is ignored: the API may be on a local network without internet access.
  subscribe: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
