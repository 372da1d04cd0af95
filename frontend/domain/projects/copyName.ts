import { MAX_PROJECT_NAME_LENGTH } from './projectRules';

const COPY_SUFFIX_PATTERN = / copy( \d+)?$/;

/** Removes the middle of `text`, because similar names differ at their end, as in "… lift 2". */
function shortenText(text: string, maxLength: number): string {
  const codePoints = Array.from(text);
  if (codePoints.length <= maxLength) {
    return text;
  }
  const endLength = Math.floor(maxLength / 2);
  const start = codePoints.slice(0, maxLength - endLength - 1).join('');
  const end = codePoints.slice(-endLength).join('');
  return `${start.trimEnd()}…${end.trimStart()}`;
}

/** Returns the first of "… copy", "… copy 2" and so on that is not among `existingNames`. */
export function createCopyName(name: string, existingNames: ReadonlySet<string>): string {
  const originalName = name.replace(COPY_SUFFIX_PATTERN, '');
  for (let copyNumber = 1; ; copyNumber++) {
    const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
    const copyName = shortenText(originalName, MAX_PROJECT_NAME_LENGTH - suffix.length) + suffix;
    if (!existingNames.has(copyName)) {
      return copyName;
    }
  }
}
