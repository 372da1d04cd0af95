import type { GraphicsAdapter } from './types';

export const deviceGraphics: GraphicsAdapter = {};
