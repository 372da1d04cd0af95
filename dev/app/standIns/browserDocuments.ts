import noop from 'lodash/noop';

import { captureView } from '@/adapters/documents/captureView';
import { renderJpeg } from '@/adapters/documents/renderJpeg';
import type { DocumentsAdapter } from '@/adapters/documents/types';
import { PX_PER_PT } from '@/documents/pdf/pageSetup';
import type { PageSetup } from '@/types/documents';

import { showShareSheet } from './browserShareSheet';

const PAGE_GAP_PX = 24;

/** Shows each page as a sheet of paper that fits `frameWidthPx`. Printing is unaffected. */
function buildScreenStyle({ widthPt, marginPt }: PageSetup, frameWidthPx: number): string {
  const zoom = Math.min(1, frameWidthPx / (widthPt * PX_PER_PT + 2 * PAGE_GAP_PX));
  return `<style media="screen">
    body { zoom: ${zoom}; margin: auto; }
    .page { margin: calc(${2 * marginPt}pt + ${PAGE_GAP_PX}px) 0; background: #fff; box-shadow: 0 0 0 ${marginPt}pt #fff; }
  </style>`;
}

export const browserDocuments: DocumentsAdapter = {
  async readJpeg({ uri }) {
    const blob = await (await fetch(uri)).blob();
    return new Promise((resolve, reject) => {
      const reader = new FileReader();
      reader.onload = () => resolve(String(reader.result));
      reader.onerror = () => reject(reader.error);
      reader.readAsDataURL(blob);
    });
  },

  async encodeJpeg(image, options) {
    const { dataUri, temporaryUri } = await renderJpeg(image, options);
    URL.revokeObjectURL(temporaryUri);
    return dataUri;
  },

  // In a browser, react-native-view-shot redraws the element on a canvas.
  captureView,

  // A page cannot write a PDF itself; the browser's print dialog saves one from the same HTML as on a phone.
  sharePdf({ html, pageSetup }, fileName) {
    const frame = Object.assign(document.createElement('iframe'), { title: fileName, srcdoc: html });
    frame.addEventListener('load', () => {
      frame.contentDocument?.head.insertAdjacentHTML(
        'beforeend',
        buildScreenStyle(pageSetup, frame.clientWidth),
      );
    });
    return showShareSheet({
      fileName,
      preview: frame,
      saveLabel: 'Save as PDF',
      onSave: () => frame.contentWindow?.print(),
    });
  },

  shareJpeg(dataUri, fileName) {
    const image = Object.assign(new Image(), { alt: fileName, src: dataUri });
    const link = Object.assign(document.createElement('a'), { download: fileName, href: dataUri });
    return showShareSheet({ fileName, preview: image, saveLabel: 'Save image', onSave: () => link.click() });
  },

  async shareText(text, fileName, mimeType) {
    const preview = Object.assign(document.createElement('textarea'), {
      ariaLabel: fileName,
      readOnly: true,
      wrap: 'off',
      value: text,
    });
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    const link = Object.assign(document.createElement('a'), { download: fileName, href });
    await showShareSheet({ fileName, preview, saveLabel: 'Save file', onSave: () => link.click() });
    URL.revokeObjectURL(href);
  },

  // The stand-in writes no files.
  deleteFilesSharedBefore: noop,
  deleteSharedFiles: noop,
};
