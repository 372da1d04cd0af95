import type { components } from './api.generated';

type Schemas = components['schemas'];

export type DoorFinishChanges = Schemas['DoorFinishChanges'];
export type NewTemplate = Required<Schemas['NewTemplate']>;
export type TemplateChanges = Schemas['TemplateChanges'];
