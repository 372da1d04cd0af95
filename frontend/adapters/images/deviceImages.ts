import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { deleteIfPresent } from '../deviceFiles';
import { convertImage } from './deviceImageConverter';
import { getInterruptedPick, pickFile } from './deviceImagePicker';
import type { ImagesAdapter } from './types';

// The directories that expo-image-picker and expo-image-manipulator write to. Neither deletes its files.
const CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

function deletePickedImages(): void {
  CACHE_DIRECTORY_NAMES.forEach((name) => deleteIfPresent(new Directory(Paths.cache, name)));
  // Holds a copy of each subsampled photo.
  void Image.clearDiskCache();
}

export const deviceImages: ImagesAdapter = { pickFile, getInterruptedPick, convertImage, deletePickedImages };
