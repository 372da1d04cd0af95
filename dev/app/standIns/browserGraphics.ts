import type { GraphicsAdapter } from '@/adapters/graphics/types';

export const browserGraphics: GraphicsAdapter = {};
