import { BackHandler } from 'react-native';

export interface BackButtonService {
  /** Replaces the action of Android's back button until the returned function is called. */
  interceptPresses(listener: () => void): () => void;
}

export const nativeBackButton: BackButtonService = {
  interceptPresses(listener) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        listener();
        return true;
      },
    );
    return () => subscription.remove();
  },
};
