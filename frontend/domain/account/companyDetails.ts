import { z } from 'zod';

import { createTextSchema } from '@/domain/textSchema';

export const companyFormSchema = z.object({
  companyName: createTextSchema(80),
  companyEmail: createTextSchema(100).regex(
    /^([^\s@]+@[^\s@]+\.[^\s@]+)?$/,
    'Enter an email address, like studio@example.com.',
  ),
  companyPhone: createTextSchema(40),
  companyAddress: createTextSchema(200),
  logoFileId: z.string().nullable(),
});

export type CompanyFormValues = z.infer<typeof companyFormSchema>;

export const COMPANY_FIELDS = companyFormSchema.keyof().options;

export const EMPTY_COMPANY: CompanyFormValues = {
  companyName: '',
  companyEmail: '',
  companyPhone: '',
  companyAddress: '',
  logoFileId: null,
};
