import compact from 'lodash/compact';
import { z } from 'zod';

import { createTextSchema } from '@/domain/textSchema';
import type { Project } from '@/types/api';
import type { JobDetails } from '@/types/documentRecord';
import { normalizeDigits } from '@/utils/normalizeDigits';
import { matchesSearchQuery, normalizeText } from '@/utils/text';

function createCountSchema(maxCount: number): z.ZodType<number | null, string> {
  const isInRange = (text: string): boolean =>
    /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= maxCount;
  return z
    .string()
    .overwrite((text) => normalizeDigits(normalizeText(text)))
    .refine((text) => text === '' || isInRange(text), `Enter a whole number from 1 to ${maxCount}.`)
    .transform((text) => (text === '' ? null : Number(text)));
}

export const jobFormSchema = z.object({
  clientName: createTextSchema(100),
  siteAddress: createTextSchema(200),
  liftReference: createTextSchema(40),
  cabinCount: createCountSchema(99),
  landingDoorCount: createCountSchema(999),
});

export const JOB_FIELDS = jobFormSchema.keyof().options;

export function formatCabinCount(cabinCount: number): string {
  return `${cabinCount} ${cabinCount === 1 ? 'cabin' : 'cabins'}`;
}

/** Lists the details that were given. */
export function listJobDetails(job: JobDetails): { label: string; value: string }[] {
  const valuesByLabel = {
    Client: job.clientName,
    Site: job.siteAddress,
    'Lift reference': job.liftReference,
    Quantity: job.cabinCount ? formatCabinCount(job.cabinCount) : null,
    'Landing doors': job.landingDoorCount?.toString(),
  };
  return compact(Object.entries(valuesByLabel).map(([label, value]) => value && { label, value }));
}

export function matchesProjectQuery(
  { name, clientName, siteAddress }: Pick<Project, 'name' | 'clientName' | 'siteAddress'>,
  query: string,
): boolean {
  return matchesSearchQuery(`${name} ${clientName} ${siteAddress}`, query);
}
