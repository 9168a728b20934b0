import NetInfo from '@react-native-community/netinfo';

export interface NetworkService {
  /** Reports the current state and every change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export const nativeNetwork: NetworkService = {
  subscribe: (listener) =>
    // isConnected is null while unknown; a request is then worth attempting.
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
