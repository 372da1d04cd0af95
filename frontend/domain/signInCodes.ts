import { normalizeDigits } from '@/utils/normalizeDigits';

export const CODE_LENGTH = 6;

/** Returns the code after a keystroke, paste or autofill. Digits appended to a full code replace it. */
export function editCode(previousCode: string, editedText: string): string {
  const digits = normalizeDigits(editedText).replace(/\D/g, '');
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
