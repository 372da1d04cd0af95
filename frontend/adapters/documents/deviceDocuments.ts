import { isBefore } from 'date-fns/isBefore';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { deleteIfPresent, writeDataUri } from '../deviceFiles';
import { captureView } from './captureView';
import { renderJpeg } from './renderJpeg';
import type { DocumentsAdapter } from './types';

function getExportsDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** Each export has its own directory, so that it cannot replace a file that another app has yet to read. */
function allocateExportFile(fileName: string): File {
  const directory = new Directory(getExportsDirectory(), randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, fileName);
}

export const deviceDocuments: DocumentsAdapter = {
  readJpeg: async ({ uri }) => `data:image/jpeg;base64,${await new File(uri).base64()}`,

  async encodeJpeg(image, options) {
    const { dataUri, temporaryUri } = await renderJpeg(image, options);
    deleteIfPresent(new File(temporaryUri));
    return dataUri;
  },

  captureView,

  async sharePdf({ html, pageSetup: { widthPt, heightPt, marginPt } }, fileName) {
    const { uri, base64 = '' } = await printToFileAsync({
      html,
      // In Expo Go on Android, expo-file-system may not read the printed file.
      base64: true,
      width: widthPt,
      height: heightPt,
      // Read by iOS only; Android takes the same margins from the document's `@page` rule.
      margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
      // Android's WebView would otherwise apply the system font size, and the pages would overflow.
      textZoom: 100,
    });
    // The receiver sees the file's name, and expo-print names it with a UUID.
    const file = allocateExportFile(fileName);
    file.write(base64, { encoding: 'base64' });
    deleteIfPresent(new File(uri));
    await shareAsync(file.uri, { mimeType: 'application/pdf', dialogTitle: fileName });
  },

  async shareJpeg(dataUri, fileName) {
    const file = allocateExportFile(fileName);
    writeDataUri(file, dataUri);
    await shareAsync(file.uri, { mimeType: 'image/jpeg', dialogTitle: fileName });
  },

  async shareText(text, fileName, mimeType) {
    const file = allocateExportFile(fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },

  deleteFilesSharedBefore(time) {
    const exportsDirectory = getExportsDirectory();
    const directories = exportsDirectory.exists ? exportsDirectory.list() : [];
    directories
      .filter((directory) => isBefore(directory.info().modificationTime ?? 0, time))
      .forEach((directory) => directory.delete());
  },

  deleteSharedFiles() {
    deleteIfPresent(getExportsDirectory());
  },
};
