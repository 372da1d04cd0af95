import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { projectNameSchema } from '@/domain/projects/projectRules';

const resolver = zodResolver(z.object({ name: projectNameSchema }));

/** The field follows `name` until the user types in it. */
export function useProjectNameForm(name: string): UseFormReturn<{ name: string }> {
  return useForm({ resolver, values: { name }, resetOptions: { keepDirtyValues: true } });
}
