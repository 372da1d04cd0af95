import isEmpty from 'lodash/isEmpty';
import { type ReactNode, useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { CabinFormLayout } from '@/components/cabin/CabinFormLayout';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { useDiscardGuard } from '@/components/ui/modals/useDiscardGuard';
import { NoConnectionBanner } from '@/components/ui/NoConnectionBanner';
import type { OptionTarget } from '@/domain/catalog/catalogForms';
import { SURFACE_STEPS } from '@/domain/design/designLabels';
import { findStep } from '@/domain/design/wizardSteps';
import { useOptionForm } from '@/hooks/catalog/useOptionForm';
import { useOptionPreview } from '@/hooks/catalog/useOptionPreview';
import { useIsUploadingImage } from '@/hooks/images/useImageUpload';

import { OptionFields } from './OptionFields';

/** The form of a new or existing catalog option, below a cabin that shows it as entered. */
export function OptionEditor(target: OptionTarget): ReactNode {
  const isUploading = useIsUploadingImage();
  const { form, saveValues, isSaving, errorMessage } = useOptionForm(target);
  const [previewFinishName, setPreviewFinishName] = useState<string>();
  const design = useOptionPreview(target, form.control, previewFinishName);
  const { errors, isDirty } = form.formState;
  const { discardDialog, leaveScreen } = useDiscardGuard(isDirty || isUploading);

  return (
    <FormProvider {...form}>
      <CabinFormLayout
        design={design}
        preset={findStep(SURFACE_STEPS[target.surface])?.cameraPreset ?? 'corner'}
        footer={
          <>
            <FieldError message={isEmpty(errors) ? errorMessage : 'Check the highlighted fields.'} />
            <Button
              label={target.option ? 'Save changes' : 'Add to catalogue'}
              isLoading={isSaving}
              isDisabled={isUploading}
              onPress={form.handleSubmit((values) => saveValues(values, { onSuccess: () => leaveScreen() }))}
            />
          </>
        }
      >
        <NoConnectionBanner message="Saving needs a connection." />
        <OptionFields {...target} onFinishToggled={setPreviewFinishName} />
      </CabinFormLayout>
      {discardDialog}
    </FormProvider>
  );
}
