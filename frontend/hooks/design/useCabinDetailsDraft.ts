import { zodResolver } from '@hookform/resolvers/zod';
import isMatch from 'lodash/isMatch';
import { useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { projectNotesSchema } from '@/domain/projects/projectNotes';
import { useProjectActions } from '@/hooks/projects/useProjects';
import type { Project } from '@/types/api';
import type { DesignValues } from '@/types/design';
import { normalizeText } from '@/utils/text';

import { type CabinSizeForm, useCabinSizeForm } from './useCabinSizeForm';

const notesResolver = zodResolver(z.object({ notes: projectNotesSchema }));

interface CabinDetailsDraft {
  /** The project with the draft's valid values applied, and with the lights on to show their color. */
  previewValues: DesignValues;
  sizeForm: CabinSizeForm;
  notesForm: UseFormReturn<{ notes: string }>;
  hasUnsavedChanges: boolean;
  changeFittings: (changes: Partial<DesignValues>) => void;
  /** Queues the draft as one edit, or focuses the first invalid field. */
  saveDraft: (onSaved: () => void) => Promise<void>;
}

export function useCabinDetailsDraft(project: Project): CabinDetailsDraft {
  const { editProject } = useProjectActions();
  const sizeForm = useCabinSizeForm(project);
  const notesForm = useForm({
    resolver: notesResolver,
    defaultValues: { notes: project.notes },
    mode: 'onChange',
  });
  const [fittings, setFittings] = useState<Partial<DesignValues>>({});

  const notes = normalizeText(useWatch({ control: notesForm.control, name: 'notes' }));
  // Untouched notes stay out of the edit, so that it cannot overwrite notes written on another phone.
  const changes = { ...fittings, ...sizeForm.enteredSize, ...(notesForm.formState.isDirty && { notes }) };

  async function saveDraft(onSaved: () => void): Promise<void> {
    const isValid =
      (await sizeForm.form.trigger(undefined, { shouldFocus: true })) &&
      (await notesForm.trigger(undefined, { shouldFocus: true }));
    if (isValid) {
      editProject(project.id, changes);
      onSaved();
    }
  }

  return {
    previewValues: { ...project, ...changes, lightsOn: true },
    sizeForm,
    notesForm,
    hasUnsavedChanges: !sizeForm.enteredSize || !isMatch(project, changes),
    changeFittings: (fittingChanges) => setFittings({ ...fittings, ...fittingChanges }),
    saveDraft,
  };
}
