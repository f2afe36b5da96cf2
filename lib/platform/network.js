import NetInfo from '@react-native-community/netinfo';

// The default reachability test would contact a third-party server.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network = {
  /** Calls `listener(isOnline)` with the current state and on each change. Returns an unsubscribe function. */
  subscribe: (listener) =>
    NetInfo.addEventListener(({isConnected}) =>
      listener(isConnected !== false),
    ),
};
