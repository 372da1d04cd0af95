export type GraphicsAdapter = Record<string, never>;
