import NetInfo from '@react-native-community/netinfo';

/** Only a trigger for retries: the outcome of requests decides whether the app is offline. */
export interface NetworkStatus {
  /** Returns a function that removes `listener`. */
  onChange: (listener: () => void) => () => void;
}

export function createDeviceNetworkStatus(apiUrl: string): NetworkStatus {
  // By default NetInfo polls a Google host.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.status === 200),
    useNativeReachability: false,
  });
  return { onChange: (listener) => NetInfo.addEventListener(listener) };
}
