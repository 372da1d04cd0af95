import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormTextField } from '@/components/ui/FormTextField';
import { FormDialog } from '@/components/ui/modals/FormDialog';
import type { ModalProps } from '@/components/ui/modals/ModalLayer';
import { useAccount } from '@/contexts/AccountContext';
import { displayNameSchema } from '@/domain/account/displayName';
import { useUpdateProfile } from '@/hooks/account/useAccountMutations';
import { describeError } from '@/services/errors';

const formSchema = z.object({ displayName: displayNameSchema });

export function DisplayNameDialog({ isVisible, onClose }: ModalProps): ReactNode {
  const { user } = useAccount();
  const update = useUpdateProfile();
  const values = { displayName: user.displayName ?? '' };
  const form = useForm({
    resolver: zodResolver(formSchema),
    values,
    resetOptions: { keepDirtyValues: true },
  });
  const { control, formState, handleSubmit, reset, setFocus } = form;
  const submitName = handleSubmit((values) => update.mutate(values, { onSuccess: onClose }));

  function resetDialog(): void {
    reset(values, { keepDirtyValues: false });
    update.reset();
  }

  return (
    <FormProvider {...form}>
      <FormDialog
        isVisible={isVisible}
        hasUnsavedChanges={formState.isDirty}
        onClose={onClose}
        onPresented={() => setFocus('displayName')}
        onDismissed={resetDialog}
        title="Your name"
        message="Your name or your studio's. It appears on your PDFs and support tickets."
        error={update.error ? describeError(update.error) : undefined}
        confirmLabel="Save"
        isConfirming={update.isPending}
        onConfirm={submitName}
      >
        <FormTextField
          control={control}
          name="displayName"
          label="Display name"
          autoCapitalize="words"
          autoComplete="name"
          isClearable
          enterKeyHint="done"
          onSubmitEditing={submitName}
        />
      </FormDialog>
    </FormProvider>
  );
}
