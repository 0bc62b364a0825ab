import NetInfo from '@react-native-community/netinfo';

import type {NetworkService} from '../services/deviceServices';

export function createNetworkService(): NetworkService {
  // By default, NetInfo on iOS polls a Google host to test reachability.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    // `isConnected` is null while unknown, and requests are then worth sending.
    onConnectivityChange: listener =>
      NetInfo.addEventListener(({isConnected}) =>
        listener(isConnected !== false),
      ),
  };
}
