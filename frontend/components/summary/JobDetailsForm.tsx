import { zodResolver } from '@hookform/resolvers/zod';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { useDiscardGuard } from '@/components/ui/modals/useDiscardGuard';
import { Text } from '@/components/ui/Text';
import { JOB_FIELDS, jobFormSchema } from '@/domain/projects/jobDetails';
import { useProjectActions } from '@/hooks/projects/useProjects';
import type { Project } from '@/types/api';

export function JobDetailsForm({ project }: { project: Project }): ReactNode {
  const { editProject } = useProjectActions();
  const form = useForm({
    resolver: zodResolver(jobFormSchema),
    defaultValues: mapValues(pick(project, JOB_FIELDS), (value) => String(value ?? '')),
  });
  const { control, formState, handleSubmit, setFocus } = form;
  const { isDirty, dirtyFields } = formState;
  const { discardDialog, leaveScreen } = useDiscardGuard(isDirty);

  const saveDetails = handleSubmit((values) => {
    // Another phone may have changed the other fields since this form opened.
    const changedFields = JOB_FIELDS.filter((name) => dirtyFields[name]);
    editProject(project.id, pick(values, changedFields));
    leaveScreen();
  });

  return (
    <FormProvider {...form}>
      <FormScreen
        title="Job details"
        footer={<Button label="Save" onPress={saveDetails} />}
        discardDialog={discardDialog}
      >
        <Text color="onSurfaceVariant">All optional. Anything you leave empty stays off your documents.</Text>
        <FormTextField
          control={control}
          name="clientName"
          label="Client"
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('siteAddress')}
        />
        <FormTextField
          control={control}
          name="siteAddress"
          label="Site"
          placeholder="Building or address"
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('liftReference')}
        />
        <FormTextField
          control={control}
          name="liftReference"
          label="Lift reference"
          hint="As on the building's drawings, such as L1, L2."
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('cabinCount')}
        />
        <FormTextField control={control} name="cabinCount" label="Number of cabins" inputMode="numeric" />
        <FormTextField
          control={control}
          name="landingDoorCount"
          label="Number of landing doors"
          hint="For all the lifts together. Leave it empty to quote for the cabin's doors only."
          inputMode="numeric"
        />
      </FormScreen>
    </FormProvider>
  );
}
