import {readFile} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  releaseSecureAccess,
} from '@react-native-documents/picker';

import type {DocumentPickerService} from '../services/deviceServices';

/** react-native-fs takes a `content:` URI as it is, but a `file:` URI decoded. */
async function readDocument(uri: string): Promise<string> {
  const path = uri.startsWith('file:') ? decodeURIComponent(uri) : uri;
  try {
    return await readFile(path, 'utf8');
  } finally {
    await releaseSecureAccess([uri]);
  }
}

export const documentPickerService: DocumentPickerService = {
  async pickDocument() {
    try {
      // `open` reads in place and leaves no copy of the holdings in the app.
      // There is no type filter: providers report CSV under many MIME types.
      const [{uri, name, size}] = await pick({mode: 'open'});
      return {name: name ?? '', size, readText: () => readDocument(uri)};
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
