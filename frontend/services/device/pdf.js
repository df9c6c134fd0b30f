import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { PDF } from '#domain/rules/files.js';
import { shareTemporaryFile } from './private-files';

// In points. `margins` apply on iOS, and Android reads the document's @page rule.
const A4_PAGE = { width: 595, height: 842, margins: { top: 45, right: 45, bottom: 45, left: 45 } };

// In a browser expo-print prints the app itself, so the document gets a frame of its own.
async function printInFrame({ html }) {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, ariaHidden: 'true' });
  Object.assign(frame.style, { position: 'fixed', width: 0, height: 0, border: 0 });
  await new Promise((resolve) => document.body.appendChild(frame).addEventListener('load', resolve));
  frame.contentWindow.addEventListener('afterprint', () => frame.remove());
  frame.contentWindow.print();
}

const printAndShare = ({ html, title }) =>
  shareTemporaryFile({ fileName: `${title}.pdf`, mimeType: PDF }, async (file) => {
    const { uri } = await printToFileAsync({ html, ...A4_PAGE });
    await new File(uri).move(file);
  });

/** Makes a PDF of a page of `html`. A phone offers it in its share sheet, a browser in its print dialog. */
export const sharePdf = Platform.OS === 'web' ? printInFrame : printAndShare;
