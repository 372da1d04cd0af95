import compact from 'lodash/compact';
import range from 'lodash/range';
import { z } from 'zod';

import { normalizeDigits } from '@/utils/normalizeDigits';

const MIN_FLOOR_COUNT = 2;
const MAX_FLOOR_COUNT = 40;
const MAX_TEXT_LENGTH = 400;
const COUNT_MESSAGE = `Enter ${MIN_FLOOR_COUNT} to ${MAX_FLOOR_COUNT} floors.`;

// Excludes the halves of a mistyped range, such as "1-" and "TO5".
const LABEL_PATTERN = /^(?!\d?TO\d?$)[A-Z\d-]{0,2}[A-Z\d]$/;
// A point between digits is a decimal point, not a separator.
const SEPARATOR_PATTERN = /[\s,;/|&·•،、]+|(?<!\d)\.|\.(?!\d)|\bAND\b/;
// Groups: the letters that both ends share, the first number, the last number.
const RANGE_PATTERN = /^([A-Z]*)(-?\d{1,3})[-~]\1(-?\d{1,3})$/;
const GROUND_RANGE_PATTERN = /\b(U?GF?)[-~](?=\d)/g;

/** Writes "to" and an ellipsis as "~", which unlike a hyphen cannot be part of a label. */
function normalizeLabelText(text: string): string {
  return normalizeDigits(text)
    .normalize('NFKC')
    .toUpperCase()
    .replace(/\p{Cf}/gu, '')
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/ +(TO|-) +| *(\.{2,}|~) */g, '~')
    .replace(GROUND_RANGE_PATTERN, '$1,1~');
}

/** Expands "1-3" or "B3-B1", and returns any other `token` as it is. */
function expandRange(token: string): string[] {
  const [, prefix, firstText, lastText] = RANGE_PATTERN.exec(token) ?? [];
  if (firstText === undefined) {
    return [token];
  }
  const [first, last] = [Number(firstText), Number(lastText)];
  const digitCount = firstText.startsWith('0') ? firstText.length : 1;
  return [...range(first, last), last].map((floor) => prefix + String(floor).padStart(digitCount, '0'));
}

function findLabelError(labels: string[]): string | undefined {
  const invalidLabel = labels.find((label) => !LABEL_PATTERN.test(label));
  if (invalidLabel) {
    return `“${invalidLabel.replace('~', ' to ')}” is not a label of up to three characters (A–Z, 0–9, minus) or a range such as 1-5.`;
  }
  if (labels.length < MIN_FLOOR_COUNT || labels.length > MAX_FLOOR_COUNT) {
    return COUNT_MESSAGE;
  }
  const repeatedLabel = labels.find((label, index) => labels.indexOf(label) !== index);
  return repeatedLabel && `“${repeatedLabel}” is there twice.`;
}

/** Parses text such as "B, G, 1-5". Empty text leaves the labels unspecified. */
export const floorLabelsSchema = z
  .string()
  .max(MAX_TEXT_LENGTH, COUNT_MESSAGE)
  .transform((text, context) => {
    const labels = compact(normalizeLabelText(text).split(SEPARATOR_PATTERN)).flatMap(expandRange);
    if (labels.length === 0) {
      return null;
    }
    const errorMessage = findLabelError(labels);
    if (errorMessage) {
      context.addIssue(errorMessage);
    }
    return labels;
  });
