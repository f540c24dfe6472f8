import {Linking} from 'react-native';
import type {Links} from '@/shared/device/system';

export const links: Links = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
};
