import { Linking } from 'react-native';
import type { Dialer } from '../Dialer';

export const nativeDialer: Dialer = {
  async openDialer(dialString) {
    await Linking.openURL(`tel:${dialString}`);
  },
};
