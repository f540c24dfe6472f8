import Share from 'react-native-share';
import type {Sharing} from '@/shared/device/files';

export const sharing: Sharing = {
  async shareFile({uri, mediaType}) {
    await Share.open({url: uri, type: mediaType, failOnCancel: false});
  },
  async shareText(text) {
    await Share.open({message: text, failOnCancel: false});
  },
};
