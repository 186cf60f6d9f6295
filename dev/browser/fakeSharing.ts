import { captureRef } from 'react-native-view-shot';

import type { SharingService } from '../../src/services/types';
import { fetchBlob } from './fakeFiles';

function saveBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

/** Downloads a file where a phone would open the share sheet. */
export const fakeSharing: SharingService = {
  captureView: (viewRef) => captureRef(viewRef, { format: 'jpg', result: 'data-uri' }),
  shareImage: async (uri) => saveBlob(await fetchBlob(uri), 'wearcast.jpg'),
  shareDownload: async ({ url, headers, fileName }) =>
    saveBlob(await fetchBlob(url, headers), fileName),
};
