import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export interface NetworkService {
  /** Reports the current state and every change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export function createNativeNetwork(): NetworkService {
  // By default NetInfo polls a Google server, for a value that the app does not read.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS reports no network change while the app is in the background.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      void NetInfo.refresh();
    }
  });

  return {
    subscribe: (listener) =>
      // isConnected is null while unknown; a request is then worth attempting.
      NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false),
      ),
  };
}
