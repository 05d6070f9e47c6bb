import { BackHandler } from 'react-native';

export interface BackButton {
  /** Ignores Android's Back until the returned function is called. */
  blockPresses: () => () => void;
}

export const deviceBackButton: BackButton = {
  blockPresses() {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  },
};
