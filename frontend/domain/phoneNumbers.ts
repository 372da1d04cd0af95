import {
  AsYouType,
  formatIncompletePhoneNumber,
  parseDigits,
  parseIncompletePhoneNumber,
  parsePhoneNumberFromString,
  type CountryCode,
  type PhoneNumber,
} from 'libphonenumber-js';

import { normalizeDigits } from '@/utils/normalizeDigits';

const UNMASKED_DIGIT_COUNT = 4;

/** The state of the phone number field. `country` applies when `text` has no calling code. */
export interface PhoneInput {
  country: CountryCode;
  text: string;
}

/** Keeps the digits and a leading plus sign. NFKC converts the full-width plus sign. */
function stripFormatting(text: string): string {
  return parseIncompletePhoneNumber(normalizeDigits(text.normalize('NFKC')));
}

function findValidNumber({ country, text }: PhoneInput): PhoneNumber | undefined {
  const characters = stripFormatting(text);
  const formatter = new AsYouType(country);
  formatter.input(characters);
  // "00" stands for "+" on business cards worldwide, but the parser knows only the prefix of `country`.
  const phoneNumber = parsePhoneNumberFromString(
    formatter.isInternational() ? characters : characters.replace(/^00/, '+'),
    country,
  );
  return phoneNumber?.isValid() ? phoneNumber : undefined;
}

/** Formatting would restore a deleted bracket or space, so the digit before it is deleted too. */
function extendSeparatorDeletion(previousText: string, editedText: string): string {
  const isSeparatorDeleted =
    editedText.length === previousText.length - 1 &&
    stripFormatting(editedText) === stripFormatting(previousText);
  if (!isSeparatorDeleted) {
    return editedText;
  }
  const deletionIndex = Array.from(previousText).findIndex(
    (character, index) => character !== editedText[index],
  );
  return editedText.slice(0, deletionIndex).replace(/\d\D*$/, '') + editedText.slice(deletionIndex);
}

/** Returns the field's state after a keystroke or a paste has changed its text to `editedText`. */
export function editPhoneInput(previous: PhoneInput, editedText: string): PhoneInput {
  const characters = stripFormatting(extendSeparatorDeletion(previous.text, editedText));
  const phoneNumber = findValidNumber({ country: previous.country, text: characters });
  if (phoneNumber?.country && /^(\+|00)/.test(characters)) {
    return { country: phoneNumber.country, text: phoneNumber.formatNational() };
  }
  const formatter = new AsYouType(previous.country);
  const text = formatter.input(characters);
  const detectedCountry = characters.startsWith('+') ? formatter.getCountry() : undefined;
  return { country: detectedCountry ?? previous.country, text };
}

export function changePhoneCountry(previous: PhoneInput, country: CountryCode): PhoneInput {
  const nationalText = previous.text.replace(/^\+\d*/, '');
  return { country, text: formatIncompletePhoneNumber(parseDigits(nationalText), country) };
}

/** Returns the number in E.164 format, or undefined if it is invalid. */
export function parsePhoneInput(input: PhoneInput): string | undefined {
  return findValidNumber(input)?.number;
}

/** Formats an E.164 number, for example as "+1 202 555 0123". */
export function formatPhoneNumber(phone: string): string {
  return formatIncompletePhoneNumber(phone);
}

/** Hides an E.164 number except for its calling code and last digits: "+1 ••• ••• 0123". */
export function maskPhoneNumber(phone: string): string {
  const [callingCode, ...digitGroups] = formatPhoneNumber(phone).split(' ');
  const maskedDigit = new RegExp(`\\d(?=( ?\\d){${UNMASKED_DIGIT_COUNT}})`, 'g');
  return `${callingCode} ${digitGroups.join(' ').replace(maskedDigit, '•')}`;
}
