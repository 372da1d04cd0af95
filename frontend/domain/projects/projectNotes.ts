import { createTextSchema } from '@/domain/textSchema';

export const MAX_NOTES_LENGTH = 1000;

export const projectNotesSchema = createTextSchema(MAX_NOTES_LENGTH);
