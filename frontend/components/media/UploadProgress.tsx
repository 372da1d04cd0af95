import type { ReactNode } from 'react';

import { Field } from '@/components/ui/Field';
import { ProgressBar } from '@/components/ui/ProgressBar';

export function UploadProgress({ label, fraction }: { label: string; fraction: number }): ReactNode {
  return (
    <Field label={label} annotation={`${Math.round(fraction * 100)}%`}>
      <ProgressBar label={label} fraction={fraction} />
    </Field>
  );
}
