import { onProcessEnd, perTest, standIn } from './native';

const CHANGED = 'onNetworkStateChanged';

const state = () => ({
  type: network.isOnline ? 'WIFI' : 'NONE',
  isConnected: network.isOnline,
  isInternetReachable: network.isOnline,
});

const native = standIn('ExpoNetwork', { getNetworkStateAsync: async () => state() });

export const network = perTest(() => ({
  isOnline: true,
  setOnline(isOnline) {
    this.isOnline = isOnline;
    native.emit(CHANGED, state());
  },
}));

onProcessEnd(() => native.removeAllListeners(CHANGED));
