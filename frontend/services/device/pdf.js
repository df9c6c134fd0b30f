import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

// In a browser expo-print prints the app itself, so the document gets a frame of its own.
async function printInFrame({ html }) {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, ariaHidden: 'true' });
  Object.assign(frame.style, { position: 'fixed', width: 0, height: 0, border: 0 });
  await new Promise((resolve) => document.body.appendChild(frame).addEventListener('load', resolve));
  frame.contentWindow.addEventListener('afterprint', () => frame.remove());
  frame.contentWindow.print();
}

async function shareFile({ html, title }) {
  const { uri } = await printToFileAsync({ html });
  await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title });
}

/** Makes a PDF of a page of `html`. A phone offers it in its share sheet, a browser in its print dialog. */
export const sharePdf = Platform.OS === 'web' ? printInFrame : shareFile;
