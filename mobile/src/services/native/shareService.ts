import { encode as encodeBase64 } from 'js-base64';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import type { ShareService } from '../services';

export const shareService: ShareService = {
  async shareText({ title, message }) {
    await Share.open({ title, subject: title, message, failOnCancel: false });
  },

  async shareCsv({ fileName, csv }) {
    await Share.open({
      // A `charset` parameter in the data URL corrupts the file on Android.
      url: `data:text/csv;base64,${encodeBase64(csv)}`,
      type: 'text/csv',
      // Android appends the extension of `type`; iOS does not.
      filename: Platform.OS === 'android' ? fileName.replace(/\.csv$/, '') : fileName,
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
