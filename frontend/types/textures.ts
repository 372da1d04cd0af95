import type { components } from './api.generated';

type Schemas = components['schemas'];

export type NewTexture = Schemas['NewTexture'];
export type RepeatMode = NewTexture['repeatMode'];

/** An uploaded photo, and the corners of the sample in it. */
export type MarkedPhoto = Pick<NewTexture, 'photoFileId' | 'corners'>;
export type TextureSettings = Omit<NewTexture, keyof MarkedPhoto>;

/** A repeating texture that the server made from a photo. */
export type PreparedTexture = Schemas['PreparedTexture'] & { repeatMode: RepeatMode };
