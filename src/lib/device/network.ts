import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../services';

export function createNetwork(): Network {
  // NetInfo would otherwise poll a third party, and a warehouse network may reach nothing but our server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // iOS permits cleartext on a local network in every build, and Android's refusal does not name the cause.
    requiresHttps: !__DEV__,
    fetch: (url, init) => fetch(url, init),
    onLinkChange: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
