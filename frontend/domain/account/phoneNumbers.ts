import {
  AsYouType,
  formatIncompletePhoneNumber,
  getCountryCallingCode,
  parseDigits,
  parseIncompletePhoneNumber,
  parsePhoneNumberFromString,
  type CountryCode,
  type PhoneNumber,
} from 'libphonenumber-js/mobile';
import compact from 'lodash/compact';
import range from 'lodash/range';
import uniqBy from 'lodash/uniqBy';

import { normalizeDigits } from '@/utils/normalizeDigits';

const UNMASKED_DIGIT_COUNT = 4;
const DIGITS = Array.from('0123456789');

/** The state of the phone number field. `country` applies when `text` has no calling code. */
export interface PhoneInput {
  country: CountryCode;
  text: string;
}

/** Keeps the digits and a leading plus sign. NFKC converts the full-width plus sign. */
function stripFormatting(text: string): string {
  return parseIncompletePhoneNumber(normalizeDigits(text.normalize('NFKC')));
}

/** "00" stands for "+" on business cards worldwide, but the parser knows only each country's own prefix. */
function replaceDoubleZero(characters: string): string {
  return characters.replace(/^00/, '+');
}

function parseMobileNumber(characters: string, country: CountryCode): PhoneNumber | undefined {
  const phone = parsePhoneNumberFromString(characters, country)?.number ?? '';
  return parsePhoneNumberFromString(
    phone
      // Argentinians write mobile numbers without the 9 that E.164 requires.
      .replace(/^\+54(?!9)/, '+549')
      // Mexico withdrew these mobile prefixes in 2019, but address books and messengers still show them.
      .replace(/^\+52(1|04[45])(?=\d{10}$)/, '+52'),
  );
}

/** Lists the mobile numbers that the input can mean. */
function listValidNumbers({ country, text }: PhoneInput): PhoneNumber[] {
  const characters = stripFormatting(text);
  const internationalCharacters = characters.startsWith(getCountryCallingCode(country))
    ? `+${characters}`
    : replaceDoubleZero(characters);
  const phoneNumbers = [characters, internationalCharacters].map((candidate) =>
    parseMobileNumber(candidate, country),
  );
  return uniqBy(compact(phoneNumbers), 'number').filter((phoneNumber) => phoneNumber.isValid());
}

function findValidNumber(input: PhoneInput): PhoneNumber | undefined {
  const phoneNumbers = listValidNumbers(input);
  return phoneNumbers.length === 1 ? phoneNumbers[0] : undefined;
}

/** True for Singapore's "009 1 812…", for example, which can also be "00 91 812…". */
export function isPhoneInputAmbiguous(input: PhoneInput): boolean {
  return listValidNumbers(input).length > 1;
}

/** True if one more digit, at any position, would make the number valid. Brazil added a leading 9, for example. */
export function isPhoneDigitMissing({ country, text }: PhoneInput): boolean {
  const phoneNumber = parsePhoneNumberFromString(replaceDoubleZero(stripFormatting(text)), country);
  if (!phoneNumber) {
    return false;
  }
  const { countryCallingCode, nationalNumber } = phoneNumber;
  const candidates = range(nationalNumber.length + 1).flatMap((index) =>
    DIGITS.map(
      (digit) =>
        `+${countryCallingCode}${nationalNumber.slice(0, index)}${digit}${nationalNumber.slice(index)}`,
    ),
  );
  return candidates.some((candidate) => parsePhoneInput({ country, text: candidate }) === candidate);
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

/** A pasted number that has a calling code, or is complete, replaces the text that was typed before it. */
function resolvePaste({ country, text }: PhoneInput, editedText: string): string {
  const pastedText = editedText.replace(text, '');
  const isWholeNumber =
    stripFormatting(pastedText).startsWith('+') ||
    (findValidNumber({ country, text: pastedText }) && !findValidNumber({ country, text: editedText }));
  return isWholeNumber ? pastedText : editedText;
}

/** Returns the field's state after a keystroke or a paste has changed its text to `editedText`. */
export function editPhoneInput(previous: PhoneInput, editedText: string): PhoneInput {
  const isKeystroke = Math.abs(editedText.length - previous.text.length) === 1;
  const characters = stripFormatting(
    isKeystroke ? extendSeparatorDeletion(previous.text, editedText) : resolvePaste(previous, editedText),
  );
  // Typed digits are never rewritten, since a valid number can be the start of a longer one.
  const phoneNumber = isKeystroke
    ? undefined
    : findValidNumber({ country: previous.country, text: characters });
  const formatter = new AsYouType(previous.country);
  const text = formatter.input(characters);
  if (
    phoneNumber?.country &&
    replaceDoubleZero(characters).startsWith(`+${phoneNumber.countryCallingCode}`)
  ) {
    // Australia's 0011 and Singapore's 001 also start with "00"; only the complete number tells them apart.
    const hasConflictingCallingCode =
      formatter.isInternational() && formatter.getCallingCode() !== phoneNumber.countryCallingCode;
    if (!hasConflictingCallingCode) {
      return { country: phoneNumber.country, text: phoneNumber.formatNational() };
    }
  }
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
