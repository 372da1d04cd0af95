import { normalizeDigits } from '@/utils/normalizeDigits';

export const CODE_LENGTH = 6;
const WHOLE_CODE_PATTERN = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

/** Returns the code after a keystroke, paste or autofill. Digits appended to a full code replace it. */
export function editCode(previousCode: string, editedText: string): string {
  const text = normalizeDigits(editedText);
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  // A pasted message can hold other numbers, such as the time at which it arrived.
  const pastedCode = WHOLE_CODE_PATTERN.exec(insertedText)?.[0];
  if (pastedCode) {
    return pastedCode;
  }
  const digits = text.replace(/\D/g, '');
  const isAppended = digits.length > CODE_LENGTH && digits.startsWith(previousCode);
  return (isAppended ? digits.slice(previousCode.length) : digits).slice(0, CODE_LENGTH);
}

/** Formats as "0:42", or from one hour as "2 h 5 min". */
export function formatWaitTime(totalSeconds: number): string {
  if (totalSeconds < 3600) {
    return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
  }
  const totalMinutes = Math.ceil(totalSeconds / 60);
  return `${Math.floor(totalMinutes / 60)} h ${totalMinutes % 60} min`;
}
