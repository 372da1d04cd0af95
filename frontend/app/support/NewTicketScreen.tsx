import { StackActions } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef } from 'react';
import { Controller, FormProvider } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { AttachmentsField } from '@/components/support/AttachmentsField';
import { LinkedProjectField } from '@/components/support/LinkedProjectField';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { FieldError } from '@/components/ui/FieldError';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { useDiscardGuard } from '@/components/ui/modals/useDiscardGuard';
import { NoConnectionBanner } from '@/components/ui/NoConnectionBanner';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import {
  MAX_MESSAGE_LENGTH,
  MAX_SUBJECT_LENGTH,
  TICKET_TYPE_LABELS,
  type TicketType,
} from '@/domain/tickets/tickets';
import { useTicketForm } from '@/hooks/tickets/useTicketForm';
import type { Choice } from '@/types/choice';
import type { ScreenProps } from '@/types/navigation';

const TYPE_CHOICES: Choice<TicketType>[] = [
  { value: 'Support', label: TICKET_TYPE_LABELS.Support },
  { value: 'FeatureRequest', label: TICKET_TYPE_LABELS.FeatureRequest },
];

export function NewTicketScreen({ route }: ScreenProps<'NewTicket'>): ReactNode {
  const { form, attachmentDraft, submitTicket, isSending, hasUnsavedChanges, discardDraft, errorMessage } =
    useTicketForm(route.params?.draftName);
  const { control } = form;
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isBlockedByUpload = errorMessage !== null && attachmentDraft.uploadErrorMessage !== undefined;
  const { discardDialog, leaveScreen } = useDiscardGuard(hasUnsavedChanges, discardDraft);

  // The upload's error is below the last field, where the footer can cover it.
  useEffect(() => {
    if (isBlockedByUpload) {
      scrollViewRef.current?.scrollToEnd();
    }
  }, [isBlockedByUpload]);

  return (
    <FormProvider {...form}>
      <FormScreen
        title="New ticket"
        scrollViewRef={scrollViewRef}
        discardDialog={discardDialog}
        footer={
          <>
            {!attachmentDraft.uploadErrorMessage && <FieldError message={errorMessage} />}
            <Button
              label={errorMessage ? 'Retry' : 'Send ticket'}
              isLoading={isSending}
              onPress={() =>
                submitTicket((ticketId) => leaveScreen(StackActions.replace('Ticket', { ticketId })))
              }
            />
          </>
        }
      >
        <NoConnectionBanner message="Tickets need a connection." />
        <Field label="Type">
          <Controller
            control={control}
            name="type"
            render={({ field }) => (
              <SegmentedControl
                label="Type"
                choices={TYPE_CHOICES}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Field>
        <FormTextField
          control={control}
          name="subject"
          label="Subject"
          placeholder="A short summary"
          characterLimit={MAX_SUBJECT_LENGTH}
          readOnly={isSending}
        />
        <FormTextField
          control={control}
          name="description"
          label="Description"
          placeholder="Tell us more"
          characterLimit={MAX_MESSAGE_LENGTH}
          readOnly={isSending}
          multiline
        />
        <Controller
          control={control}
          name="projectId"
          render={({ field }) => <LinkedProjectField projectId={field.value} onChange={field.onChange} />}
        />
        <AttachmentsField draft={attachmentDraft} isSending={isSending} />
      </FormScreen>
    </FormProvider>
  );
}
