import NetInfo from '@react-native-community/netinfo';

export interface Network {
  /** Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
  checkNow(): void;
}

/** "Online" means that the API answers: a ship's Wi-Fi is often connected with no route ashore. */
export function createNetwork(apiUrl: string): Network {
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
  });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        const isOnline = isConnected === false ? false : isInternetReachable;
        // Null means that a check is running, and the last result stands until it ends.
        if (typeof isOnline === 'boolean') {
          listener(isOnline);
        }
      }),
    checkNow: () => void NetInfo.refresh(),
  };
}
