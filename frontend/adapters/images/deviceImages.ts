import type { ImagesAdapter } from './types';

export const deviceImages: ImagesAdapter = {};
