export type ImagesAdapter = Record<string, never>;
