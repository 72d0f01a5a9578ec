import { toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { SharePort } from '../ports';

export const share: SharePort = {
  async shareFile({ name, mimeType, text }) {
    await Share.open({
      url: `data:${mimeType};base64,${toBase64(utf8fromStringLoose(text))}`,
      type: mimeType,
      // On Android the library adds the type's extension itself.
      filename: Platform.OS === 'android' ? name.replace(/\.\w+$/, '') : name,
      // Its file provider covers the private cache, and not the default external one.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
