import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/modals/Sheet';
import { useDoorFinishForm } from '@/hooks/catalog/useDoorFinishForm';
import { useIsUploadingImage } from '@/hooks/images/useImageUpload';

import { AppearanceFields } from './AppearanceFields';

interface DoorFinishSheetProps {
  isVisible: boolean;
  onClose: () => void;
  onCreated: (finishName: string) => void;
}

export function DoorFinishSheet({ isVisible, onClose, onCreated }: DoorFinishSheetProps): ReactNode {
  const isUploading = useIsUploadingImage();
  const { form, saveValues, isSaving, errorMessage } = useDoorFinishForm(({ name }) => {
    onCreated(name);
    onClose();
  });

  return (
    <Sheet
      title="New finish"
      isVisible={isVisible}
      isBusy={isSaving}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      onDismissed={() => form.reset()}
      footer={
        <>
          <FieldError message={form.formState.isSubmitted ? errorMessage : undefined} />
          <Button
            label="Add finish"
            isLoading={isSaving}
            isDisabled={isUploading}
            onPress={form.handleSubmit((values) => saveValues(values))}
          />
        </>
      }
    >
      <FormProvider {...form}>
        <FormTextField
          control={form.control}
          name="name"
          label="Finish name"
          hint="Every door can offer this finish. It can't be edited later."
        />
        <AppearanceFields textureHint="Optional. Without one, the finish is a plain colour." />
      </FormProvider>
    </Sheet>
  );
}
