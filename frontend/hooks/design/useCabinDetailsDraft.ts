import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { usePreferences } from '@/contexts/PreferencesContext';
import { SIZE_FIELDS } from '@/domain/cabin/cabinSize';
import {
  DETAILS_FIELDS,
  type DetailsField,
  type DetailsInput,
  formatSizeTexts,
  parseDetails,
  parseSizeTexts,
} from '@/domain/cabin/detailsInput';
import { useProjectActions } from '@/hooks/projects/useProjects';
import type { Project } from '@/types/api';
import type { DesignValues, LengthUnits } from '@/types/design';

interface DraftFieldProps {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onBlur: () => void;
  ref: (input: TextInput | null) => void;
}

export interface CabinDetailsDraft {
  /** The project with the draft's valid values applied. */
  values: DesignValues;
  hasUnsavedChanges: boolean;
  firstInvalidField: DetailsField | undefined;
  getFieldProps: (field: DetailsField) => DraftFieldProps;
  changeValues: (changes: Partial<DesignValues>) => void;
  changeUnits: (units: LengthUnits) => void;
  /** Shows every error, and focuses `field` once it is rendered. */
  showErrors: (field: DetailsField) => void;
  /** Queues the draft as one edit. */
  saveDraft: () => void;
}

/**
 * Holds only what the user has chosen or typed. Every other value follows `project`, so another phone's change
 * neither replaces typed text nor is overwritten by the save.
 */
export function useCabinDetailsDraft(project: Project): CabinDetailsDraft {
  const { units, setUnits } = usePreferences();
  const { editProject } = useProjectActions();
  const [choices, setChoices] = useState<Partial<DesignValues>>({});
  const [typedTexts, setTypedTexts] = useState<Partial<DetailsInput>>({});
  // While the user types, only the errors that were already shown; null shows them all.
  const [reportedFields, setReportedFields] = useState<DetailsField[] | null>(null);
  const [focusRequest, setFocusRequest] = useState<{ field: DetailsField }>();
  const inputsRef = useRef(new Map<DetailsField, TextInput | null>());

  const { input, size, textChanges, errors } = parseDetails(project, typedTexts, units);
  const invalidFields = DETAILS_FIELDS.filter((field) => field in errors);

  const [lastValidSize, setLastValidSize] = useState(size);
  if (size && !isEqual(size, lastValidSize)) {
    setLastValidSize(size);
  }
  const changes = { ...choices, ...lastValidSize, ...textChanges };
  const values = { ...project, ...changes };

  useEffect(() => {
    if (focusRequest) {
      inputsRef.current.get(focusRequest.field)?.focus();
    }
  }, [focusRequest]);

  function changeTexts(texts: Partial<DetailsInput>): void {
    setTypedTexts((currentTexts) => ({ ...currentTexts, ...texts }));
  }

  function changeValues(changedValues: Partial<DesignValues>): void {
    setChoices((currentChoices) => ({ ...currentChoices, ...omit(changedValues, SIZE_FIELDS) }));
    changeTexts(formatSizeTexts(changedValues, units));
  }

  return {
    values,
    hasUnsavedChanges: invalidFields.length > 0 || !isEqual(values, project),
    firstInvalidField: invalidFields[0],
    getFieldProps: (field) => ({
      value: input[field],
      error: (reportedFields ?? invalidFields).includes(field) ? errors[field] : undefined,
      onChangeText(text): void {
        setReportedFields((reportedFields ?? invalidFields).filter((name) => name in errors));
        changeTexts({ [field]: text });
      },
      onBlur: () => setReportedFields(null),
      ref: (textInput) => void inputsRef.current.set(field, textInput),
    }),
    changeValues,
    changeUnits(nextUnits): void {
      changeTexts(formatSizeTexts(parseSizeTexts(typedTexts, units), nextUnits));
      setUnits(nextUnits);
    },
    showErrors(field): void {
      setReportedFields(null);
      setFocusRequest({ field });
    },
    saveDraft: () => editProject(project.id, changes),
  };
}
