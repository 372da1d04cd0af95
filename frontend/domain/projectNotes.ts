import { z } from 'zod';

import { countCodePoints } from '@/utils/text';

export const MAX_NOTES_LENGTH = 1000;

export const projectNotesSchema = z
  .string()
  .trim()
  .refine(
    (notes) => countCodePoints(notes) <= MAX_NOTES_LENGTH,
    `Use ${MAX_NOTES_LENGTH} characters or fewer.`,
  );
