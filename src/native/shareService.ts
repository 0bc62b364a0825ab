import Share from 'react-native-share';

import type {ShareService} from '../services/deviceServices';
import {getFilePath} from './fileService';

export const shareService: ShareService = {
  async shareFile(name, mimeType) {
    const {success} = await Share.open({
      url: `file://${getFilePath('exports', name)}`,
      type: mimeType,
      failOnCancel: false,
    });
    return success ? 'shared' : 'cancelled';
  },
};
