import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';

import { CabinFormLayout } from '@/components/cabin/CabinFormLayout';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { FormTextField } from '@/components/ui/FormTextField';
import { useDiscardGuard } from '@/components/ui/modals/useDiscardGuard';
import { NoConnectionBanner } from '@/components/ui/NoConnectionBanner';
import { SelectField } from '@/components/ui/SelectField';
import { createTemplateSchema, type TemplateValues } from '@/domain/catalog/templateRules';
import { resolveDesign } from '@/domain/design/resolveDesign';
import { useTemplateCreation } from '@/hooks/catalog/useTemplateCreation';
import { useSyncStatus } from '@/hooks/projects/useSyncStatus';
import { useStableValue } from '@/hooks/ui/useStableValue';
import { describeError } from '@/services/errors';
import { isDuplicateError } from '@/services/staffCatalog';
import type { Catalog, Project } from '@/types/api';
import { showToast } from '@/utils/showToast';

interface TemplateEditorProps {
  catalog: Catalog;
  projects: Project[];
  initialProject: Project;
}

export function TemplateEditor({ catalog, projects, initialProject }: TemplateEditorProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(createTemplateSchema(catalog, projects)),
    defaultValues: { projectId: initialProject.id, name: '' },
  });
  const { field: projectId, fieldState } = useController({ control: form.control, name: 'projectId' });
  const project = projects.find(({ id }) => id === projectId.value) ?? initialProject;
  const design = useStableValue(resolveDesign(project, catalog));
  // The server copies its own version of the project.
  const isSynced = useSyncStatus(project.id) === 'saved';
  const { mutate, isPending, error } = useTemplateCreation();
  const { discardDialog, leaveScreen } = useDiscardGuard(form.formState.dirtyFields.name === true);

  function saveTemplate(values: TemplateValues): void {
    mutate(
      { ...values, design },
      {
        onSuccess() {
          showToast(`“${values.name}” saved.`);
          leaveScreen();
        },
        onError(saveError) {
          if (isDuplicateError(saveError)) {
            form.setError(
              'name',
              { message: 'Another template already has this name.' },
              { shouldFocus: true },
            );
          }
        },
      },
    );
  }

  return (
    <FormProvider {...form}>
      <CabinFormLayout
        design={design}
        preset="corner"
        footer={
          <>
            <FieldError message={error && !isDuplicateError(error) ? describeError(error) : null} />
            <Button
              label="Save template"
              isLoading={isPending}
              isDisabled={!isSynced}
              onPress={form.handleSubmit(saveTemplate)}
            />
          </>
        }
      >
        <NoConnectionBanner message="Saving needs a connection." />
        <SelectField
          label="Project"
          hint={
            isSynced
              ? 'Only its design is copied, as it is now.'
              : "Waiting for this project's latest changes to be saved."
          }
          error={fieldState.error?.message}
          choices={projects.map(({ id, name }) => ({ value: id, label: name }))}
          value={projectId.value}
          onChange={projectId.onChange}
        />
        <FormTextField
          control={form.control}
          name="name"
          label="Template name"
          hint="Every designer sees it under New project."
        />
      </CabinFormLayout>
      {discardDialog}
    </FormProvider>
  );
}
