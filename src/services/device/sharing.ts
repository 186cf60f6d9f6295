import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import type { SharingService } from '../types';

export const sharing: SharingService = {
  async captureView(viewRef) {
    const location = await captureRef(viewRef, { format: 'jpg', quality: 0.9 });
    // iOS returns a bare path where Android returns a file URI.
    return location.startsWith('/') ? `file://${location}` : location;
  },

  shareImage: (uri) => shareAsync(uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' }),

  async shareDownload({ url, headers, fileName, mimeType }) {
    const file = await File.downloadFileAsync(url, new File(Paths.cache, fileName), {
      headers,
      idempotent: true,
    });
    await shareAsync(file.uri, { mimeType });
  },
};
