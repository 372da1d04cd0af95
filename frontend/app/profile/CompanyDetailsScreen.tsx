import { zodResolver } from '@hookform/resolvers/zod';
import pick from 'lodash/pick';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { LetterheadPreview } from '@/components/profile/LetterheadPreview';
import { LogoField } from '@/components/profile/LogoField';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { useDiscardGuard } from '@/components/ui/modals/useDiscardGuard';
import { NoConnectionBanner } from '@/components/ui/NoConnectionBanner';
import { useAccount } from '@/contexts/AccountContext';
import { COMPANY_FIELDS, companyFormSchema } from '@/domain/account/companyDetails';
import { useUpdateProfile } from '@/hooks/account/useAccountMutations';
import { useIsUploadingImage } from '@/hooks/images/useImageUpload';
import { describeError } from '@/services/errors';

export function CompanyDetailsScreen(): ReactNode {
  const { user } = useAccount();
  const update = useUpdateProfile();
  const isUploadingLogo = useIsUploadingImage();
  const form = useForm({
    resolver: zodResolver(companyFormSchema),
    defaultValues: pick(user, COMPANY_FIELDS),
  });
  const { control, formState, handleSubmit, setFocus } = form;
  const { isDirty, dirtyFields } = formState;
  const { discardDialog, leaveScreen } = useDiscardGuard(isDirty || isUploadingLogo);

  const saveDetails = handleSubmit((values) => {
    const changedFields = COMPANY_FIELDS.filter((name) => dirtyFields[name]);
    update.mutate(pick(values, changedFields), { onSuccess: () => leaveScreen() });
  });

  return (
    <FormProvider {...form}>
      <FormScreen
        title="Company details"
        discardDialog={discardDialog}
        footer={
          <>
            <FieldError message={update.error && `Not saved. ${describeError(update.error)}`} />
            <Button
              label="Save"
              isLoading={update.isPending}
              isDisabled={isUploadingLogo}
              onPress={saveDetails}
            />
          </>
        }
      >
        <NoConnectionBanner message="Account changes need a connection." />
        <LetterheadPreview control={control} />
        <LogoField control={control} />
        <FormTextField
          control={control}
          name="companyName"
          label="Company name"
          autoCapitalize="words"
          autoComplete="organization"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('companyEmail')}
        />
        <FormTextField
          control={control}
          name="companyEmail"
          label="Email"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="email"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('companyPhone')}
        />
        <FormTextField
          control={control}
          name="companyPhone"
          label="Phone"
          inputMode="tel"
          autoComplete="tel"
        />
        <FormTextField
          control={control}
          name="companyAddress"
          label="Address"
          hint="Anything you leave empty stays off your documents."
          autoCapitalize="words"
          autoComplete="street-address"
          enterKeyHint="done"
        />
      </FormScreen>
    </FormProvider>
  );
}
