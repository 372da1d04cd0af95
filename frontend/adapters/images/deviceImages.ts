import { convertImage } from './deviceImageConverter';
import { getInterruptedPick, pickFile } from './deviceImagePicker';
import type { ImagesAdapter } from './types';

export const deviceImages: ImagesAdapter = { pickFile, getInterruptedPick, convertImage };
