import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import isEqual from 'lodash/isEqual';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { useDebounce } from 'use-debounce';

import { useAccount } from '@/contexts/AccountContext';
import { usePreferences } from '@/contexts/PreferencesContext';
import {
  createTextureSettingsSchema,
  getDefaultSettingsInput,
  type TextureSettingsInput,
} from '@/domain/textures/textureSettings';
import { useLastDefined } from '@/hooks/ui/useLastDefined';
import { createTextureQuery } from '@/queries/textureQuery';
import type { PreparedTexture, TextureSettings } from '@/types/textures';

import { type PhotoMarking, usePhotoMarking } from './usePhotoMarking';

// The server prepares 20 textures a minute for an account.
const SETTINGS_DEBOUNCE_MS = 500;

export interface TexturePreparation {
  marking: PhotoMarking;
  control: Control<TextureSettingsInput, unknown, TextureSettings>;
  /** The latest result, for a preview. It lags behind the settings. */
  texture: PreparedTexture | undefined;
  isUpdating: boolean;
  error: Error | null;
  retryUpdate: () => void;
  /** Shows the fields' errors and focuses the first. */
  validateSettings: () => Promise<boolean>;
  /** Returns the texture to save. It needs a marked photo and valid settings. */
  fetchTexture: () => Promise<PreparedTexture>;
}

/** Turns a photo of a sample into a repeating texture, and updates it as the settings change. */
export function useTexturePreparation(): TexturePreparation {
  const account = useAccount();
  const { units } = usePreferences();
  const marking = usePhotoMarking();
  const schema = createTextureSettingsSchema(units);
  const { control, getValues, trigger } = useForm({
    resolver: zodResolver(schema),
    defaultValues: getDefaultSettingsInput(units),
    mode: 'onTouched',
  });

  const settings = schema.safeParse(useWatch({ control })).data;
  const [debouncedSettings] = useDebounce(settings, SETTINGS_DEBOUNCE_MS, { equalityFn: isEqual });
  const { data, error, isFetching, refetch } = useQuery(
    createTextureQuery(account, marking.markedPhoto, debouncedSettings),
  );
  // Unlike `placeholderData`, this also outlasts a failed request.
  const texture = useLastDefined(data);

  return {
    marking,
    control,
    texture,
    isUpdating: isFetching || (settings !== undefined && !isEqual(settings, debouncedSettings)),
    error,
    retryUpdate: () => void refetch(),
    validateSettings: () => trigger(undefined, { shouldFocus: true }),
    fetchTexture: () =>
      account.queryClient.fetchQuery(
        createTextureQuery(account, marking.markedPhoto, schema.parse(getValues())),
      ),
  };
}
