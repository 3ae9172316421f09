import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Printer } from './types';

// For iOS, which ignores the page margins in CSS.
const margins = { top: 40, right: 40, bottom: 40, left: 40 };

export const phonePrinter: Printer = {
  async print(html) {
    await printAsync({ html, margins }).catch((error: { code?: string }) => {
      // iOS rejects with this code when the user closes the print dialog.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    });
  },
  async sharePdf(html, title) {
    const printedFile = new File((await printToFileAsync({ html, margins })).uri);
    const namedFile = new File(printedFile.parentDirectory, `${title}.pdf`);
    printedFile.moveSync(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
      dialogTitle: title,
    });
  },
};
