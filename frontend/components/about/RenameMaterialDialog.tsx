import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';

import { LabelFields } from '@/components/materials/LabelFields';
import { FormDialog } from '@/components/ui/modals/FormDialog';
import { type MaterialLabel, materialLabelSchema } from '@/domain/materials/materialForm';
import { useMaterialMutation } from '@/hooks/materials/useMaterialMutation';
import { describeError } from '@/services/errors';
import { updateMaterial } from '@/services/materials';

import type { MaterialModalProps } from './types';

export function RenameMaterialDialog({ material, isVisible, onClose }: MaterialModalProps): ReactNode {
  const savedLabel = { name: material.name, code: material.code };
  const form = useForm({
    resolver: zodResolver(materialLabelSchema),
    values: savedLabel,
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty } = useFormState({ control: form.control });
  const renaming = useMaterialMutation((client, label: MaterialLabel) =>
    updateMaterial(client, material.id, label),
  );

  function resetDialog(): void {
    form.reset(savedLabel, { keepDirtyValues: false });
    renaming.reset();
  }

  return (
    <FormDialog
      title="Rename sample"
      confirmLabel="Save"
      error={renaming.error ? describeError(renaming.error) : undefined}
      isVisible={isVisible}
      isConfirming={renaming.isPending}
      hasUnsavedChanges={isDirty}
      onConfirm={form.handleSubmit((label) => renaming.mutate(label, { onSuccess: onClose }))}
      onClose={onClose}
      onPresented={() => form.setFocus('name')}
      onDismissed={resetDialog}
    >
      <FormProvider {...form}>
        <LabelFields />
      </FormProvider>
    </FormDialog>
  );
}
