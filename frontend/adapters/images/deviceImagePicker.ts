import { File, FileMode } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { IMAGE_HEADER_BYTES } from '@/domain/images/imageFormats';
import { ImagePickError } from '@/domain/images/imageRules';
import type { ImageSource, PickedFile } from '@/types/images';
import { delay } from '@/utils/promises';

// These options return the original file on both platforms. iOS's `Compatible` representation would transcode
// a HEIC photo and re-encode a PNG, which can push either above the file size limit.
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 1,
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
};

// Before Android 10, the picker itself also asks for the storage permission.
const PERMISSION_ERROR_CODE = 'ERR_USER_REJECTED_PERMISSIONS';

// iOS returns the result while the picker is still sliding away, and emits no event when it has gone. Until
// then UIKit ignores a request to present or dismiss a modal.
const PICKER_DISMISSAL_MS = Platform.select({ ios: 600, default: 0 });

function readHeader(file: File): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(IMAGE_HEADER_BYTES);
  } finally {
    handle.close();
  }
}

function readPickedFile(result: ImagePicker.ImagePickerResult): PickedFile | null {
  const asset = result.assets?.[0];
  if (!asset) {
    return null;
  }
  const file = new File(asset.uri);
  return {
    uri: asset.uri,
    // Android reports -1 for dimensions that it cannot read.
    width: Math.max(0, asset.width),
    height: Math.max(0, asset.height),
    sizeBytes: file.size,
    header: readHeader(file),
  };
}

export async function pickFile(source: ImageSource): Promise<PickedFile | null> {
  // The system gallery needs no permission. On iOS, launchCameraAsync rejects without prompting for one.
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw new ImagePickError({ code: 'permissionDenied', source });
  }
  const launchPicker =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  try {
    const result = await launchPicker(PICKER_OPTIONS);
    await delay(PICKER_DISMISSAL_MS);
    return readPickedFile(result);
  } catch (error) {
    const isDenied = error instanceof Error && 'code' in error && error.code === PERMISSION_ERROR_CODE;
    throw new ImagePickError(
      { code: isDenied ? 'permissionDenied' : 'pickerFailed', source },
      { cause: error },
    );
  }
}

export async function getInterruptedPick(): Promise<PickedFile | null> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? readPickedFile(result) : null;
}
