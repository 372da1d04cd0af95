import { onlineManager } from '@tanstack/react-query';
import { AxiosError, isAxiosError } from 'axios';
import { z } from 'zod';

import { MATERIAL_LIMIT_MESSAGE } from '@/domain/materials/ownMaterials';
import { REVISION_LIMIT_MESSAGE } from '@/domain/revisions/revisionLimit';
import type { ApiError } from '@/types/api';

import { createResourceSchema } from './schemas';

const OFFLINE_MESSAGE = "You're offline. Check your connection and try again.";
const UNREACHABLE_MESSAGE = "Liftelier isn't responding. Check your connection and try again.";
const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';
const UNAVAILABLE_MESSAGE = 'Liftelier is having trouble right now. Please try again in a moment.';

const ERROR_MESSAGES: Record<ApiError['code'], string> = {
  bad_request: FALLBACK_MESSAGE,
  code_expired: 'That code has expired. Request a new one.',
  code_invalid: "That code isn't right. Check it and try again.",
  code_locked: 'Too many wrong attempts. Request a new code.',
  conflict: 'Something changed in the meantime. Please try again.',
  corners_invalid: 'Drag each of the four dots to a corner of your sample, so that no lines cross.',
  database_unavailable: UNAVAILABLE_MESSAGE,
  duplicate_value: 'That is already in use. Choose another.',
  forbidden: "You don't have permission to do that.",
  image_corrupt: "That image is damaged and can't be read. Choose another.",
  image_too_many_pixels: 'That image has too many pixels. Choose a smaller one.',
  image_too_small: 'That image is too small to print. Choose a larger one.',
  image_type_unsupported: 'Choose a JPEG or PNG image.',
  internal_error: UNAVAILABLE_MESSAGE,
  material_limit_reached: MATERIAL_LIMIT_MESSAGE,
  not_found: 'This is no longer available. It may have been deleted.',
  payload_too_large: 'That file is larger than 10 MB. Choose a smaller one.',
  phone_invalid: 'Enter a valid mobile number.',
  phone_region_unsupported: "We can't send codes to this country or network. Try another mobile number.",
  project_limit_reached: "You've reached the project limit. Delete a project you no longer need.",
  rate_limited: 'Too many requests. Wait a moment and try again.',
  revision_limit_reached: REVISION_LIMIT_MESSAGE,
  sample_too_narrow: 'That sample is too narrow. Its long side can be at most 8 times its short side.',
  sample_too_small: 'The marked area is too small. Move the corners apart or take a closer photo.',
  sms_unavailable: "We couldn't send the code. Please try again in a moment.",
  storage_quota_exceeded: 'Your storage is full. Delete a project you no longer need.',
  storage_unavailable: UNAVAILABLE_MESSAGE,
  ticket_closed: "This ticket is closed and can't be changed. Open a new ticket instead.",
  unauthorized: 'Your session has expired. Sign in again.',
  validation_failed: "Some details weren't accepted. Check them and try again.",
};

// A newer server can send a code that this release does not know, so only the format of `code` is checked.
const apiErrorSchema = createResourceSchema<ApiError>({
  code: z.string().regex(/^[a-z][a-z\d_]*$/),
  message: z.string(),
});

/** Returns the API's own error body. A proxy's or captive portal's response has none. */
export function getApiError(error: unknown): ApiError | undefined {
  return isAxiosError(error) ? apiErrorSchema.safeParse(error.response?.data).data : undefined;
}

export function hasFieldError(error: unknown, fieldName: string): boolean {
  return getApiError(error)?.fieldErrors?.[fieldName] !== undefined;
}

export function getResponseStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** Returns the message that the user sees for a failed request. */
export function describeError(error: unknown): string {
  const apiError = getApiError(error);
  if (apiError) {
    return ERROR_MESSAGES[apiError.code] ?? FALLBACK_MESSAGE;
  }
  if (!onlineManager.isOnline()) {
    return OFFLINE_MESSAGE;
  }
  if (!isAxiosError(error)) {
    return FALLBACK_MESSAGE;
  }
  return error.code === AxiosError.ERR_NETWORK ? OFFLINE_MESSAGE : UNREACHABLE_MESSAGE;
}
