import type { Printer } from '@/lib/services/types';

async function openInNewTab(html: string): Promise<void> {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
}

/** In a browser expo-print prints the app's own page, so the document opens in a tab instead. */
export const browserPrinter: Printer = { print: openInNewTab, sharePdf: openInNewTab };
