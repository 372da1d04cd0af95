const FALLBACK_BASE_NAME = 'Cabin';

/**
 * Keeps the letters and digits of any script, and the punctuation that every file system and file URI
 * accepts. The 60 code points of a project name take at most 240 of a file name's 255 bytes.
 */
export function buildFileName(title: string, extension: string): string {
  const baseName = title
    // Joiners, soft hyphens and direction marks occur inside words, so they must not become spaces.
    .replace(/\p{Cf}/gu, '')
    .normalize('NFC')
    .replace(/(?:[^\p{L}\p{M}\p{N}&'’(),._-]\p{M}*)+/gu, ' ')
    // A leading dot hides a file, and Windows refuses a trailing one.
    .replace(/^[ .]+|[ .]+$/g, '');
  return `${baseName || FALLBACK_BASE_NAME}.${extension}`;
}
