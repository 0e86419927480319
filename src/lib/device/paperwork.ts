import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Paperwork } from '../services';

export const paperwork: Paperwork = {
  print: (html, page) =>
    printAsync({ html, ...page }).catch((error: { code?: string }) => {
      // iOS rejects when the user closes the print dialog, which is no failure.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }),
  async shareFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
