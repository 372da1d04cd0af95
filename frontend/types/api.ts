import type { components } from './api.generated';

type Schemas = components['schemas'];

export type ApiError = Schemas['ApiError'];
export type AuthSession = Schemas['AuthSession'];
export type CodeDelivery = Schemas['CodeDelivery'];
export type User = Schemas['User'];
export type UserChanges = Schemas['UserChanges'];
export type StoredFile = Schemas['StoredFile'];

export type Catalog = Omit<Schemas['Catalog'], 'templates'> & { templates: ProjectTemplate[] };
export type CatalogOption = Schemas['CatalogOption'];
export type CatalogOptionChanges = Schemas['CatalogOptionChanges'];
export type NewCatalogOption = Schemas['NewCatalogOption'];
export type NewMaterial = Schemas['NewMaterial'];
export type MaterialChanges = Schemas['MaterialChanges'];
export type DoorFinish = Schemas['DoorFinish'];
export type NewDoorFinish = Schemas['NewDoorFinish'];
/** Without the fields that repeat a value of `design`. */
export type ProjectTemplate = Omit<Schemas['ProjectTemplate'], keyof Schemas['TemplateDesign']>;
export type Surface = CatalogOption['surface'];
export type Material = CatalogOption['material'];
export type Layout = CatalogOption['layout'];

export type Project = Schemas['Project'] & {
  /** The stored values that this version cannot display, by field name. Their fields hold the default. */
  unrecognizedValues?: Record<string, unknown>;
};
export type NewProject = Schemas['NewProject'];
export type ProjectEdit = Schemas['ProjectEdit'];
export type PrintTransform = Schemas['PrintTransform'];

export type Ticket = Schemas['Ticket'];
export type TicketDetail = Schemas['TicketDetail'];
export type TicketMessage = Schemas['TicketMessage'];
export type TicketPage = Schemas['TicketPage'];
export type NewTicket = Schemas['NewTicket'];
export type NewTicketMessage = Schemas['NewTicketMessage'];
export type TicketMessagePage = Schemas['TicketMessagePage'];
export type UnreadCounts = Schemas['UnreadCounts'];
