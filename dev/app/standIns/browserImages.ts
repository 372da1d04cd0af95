import type { ImagesAdapter } from '@/adapters/images/types';

export const browserImages: ImagesAdapter = {};
