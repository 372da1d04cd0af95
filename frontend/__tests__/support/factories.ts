import { randomUUID } from 'node:crypto';

import { EMPTY_COMPANY } from '@/domain/account/companyDetails';
import { resolveDesign } from '@/domain/design/resolveDesign';
import { DEFAULT_PROJECT_VALUES } from '@/domain/projects/projectFields';
import type { QueuedEdit } from '@/sync/queuedEdit';
import type {
  AuthSession,
  Catalog,
  CatalogOption,
  DoorFinish,
  Project,
  ProjectTemplate,
  User,
} from '@/types/api';
import type { CabinDesign, CabinSize } from '@/types/design';

const CREATED_AT = '2026-03-02T09:00:00.000Z';

const OPTION_DEFAULTS = {
  door: {
    name: 'Centre opening',
    code: 'DR-01',
    category: 'Automatic',
    material: 'brushedMetal',
    layout: 'centerOpening',
  },
  wall: { name: 'Walnut', code: 'WL-01', category: 'Wood', material: 'wood', layout: 'threePanels' },
  ceiling: {
    name: 'Four downlights',
    code: 'CL-01',
    category: 'Downlights',
    material: 'paint',
    layout: 'fourDownlights',
  },
  floor: {
    name: 'Black marble',
    code: 'FL-01',
    category: 'Stone',
    material: 'polishedStone',
    layout: 'plain',
  },
} as const;

/** Selects the first option of each surface in `buildCatalog()`. */
export const ALL_SURFACES = {
  doorOptionId: 'door-1',
  doorFinish: 'Hairline steel',
  wallOptionId: 'wall-1',
  ceilingOptionId: 'ceiling-1',
  floorOptionId: 'floor-1',
};

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    ...EMPTY_COMPANY,
    id: 'user-1',
    authSubject: 'subject-1',
    phone: '+12025550123',
    displayName: null,
    isStaff: false,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildAuthSession(overrides: Partial<AuthSession> = {}): AuthSession {
  return { accessToken: randomUUID(), refreshToken: randomUUID(), user: buildUser(), ...overrides };
}

/** Builds a Draft without selections. */
export function buildProject(overrides: Partial<Project> = {}): Project {
  return {
    ...DEFAULT_PROJECT_VALUES,
    id: randomUUID(),
    ownerId: 'user-1',
    name: 'Lobby A',
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    groupTimestamps: {},
    revisionCount: 0,
    ...overrides,
  };
}

export function buildCatalogOption(overrides: Partial<CatalogOption> = {}): CatalogOption {
  const { surface = 'wall', id = randomUUID() } = overrides;
  return {
    ...OPTION_DEFAULTS[surface],
    id,
    surface,
    textureFileId: `${id}-texture`,
    thumbnailFileId: `${id}-thumbnail`,
    baseColor: '#8A8D91',
    textureWidthMm: 600,
    repeatMode: 'natural',
    isPlainColor: false,
    ownerId: null,
    description: null,
    massKgPerM2: 10,
    thicknessMm: null,
    fireClass: null,
    priceBand: null,
    finishes: surface === 'door' ? ['Hairline steel', 'Brass'] : [],
    active: true,
    sortOrder: 0,
    ...overrides,
  };
}

export function buildDoorFinish(overrides: Partial<DoorFinish> = {}): DoorFinish {
  return {
    id: `finish-${overrides.name ?? 'Hairline steel'}`,
    name: 'Hairline steel',
    description: null,
    active: true,
    baseColor: '#B8BCC0',
    material: 'brushedMetal',
    textureFileId: null,
    textureWidthMm: 600,
    thumbnailFileId: 'finish-thumbnail',
    ...overrides,
  };
}

/** Builds a catalog with two options per surface, with the ids `<surface>-1` and `<surface>-2`. */
export function buildCatalog(overrides: Partial<Catalog> = {}): Catalog {
  return {
    revision: 1,
    options: [
      buildCatalogOption({ id: 'door-1', surface: 'door' }),
      buildCatalogOption({
        id: 'door-2',
        surface: 'door',
        name: 'Side opening',
        code: 'DR-02',
        layout: 'sideOpening',
        finishes: ['Brass', 'Hairline steel'],
      }),
      buildCatalogOption({ id: 'wall-1', surface: 'wall' }),
      buildCatalogOption({ id: 'wall-2', surface: 'wall', name: 'Oak', code: 'WL-02' }),
      buildCatalogOption({ id: 'ceiling-1', surface: 'ceiling' }),
      buildCatalogOption({
        id: 'ceiling-2',
        surface: 'ceiling',
        name: 'Cove',
        code: 'CL-02',
        layout: 'cove',
      }),
      buildCatalogOption({ id: 'floor-1', surface: 'floor' }),
      buildCatalogOption({ id: 'floor-2', surface: 'floor', name: 'Terrazzo', code: 'FL-02' }),
    ],
    doorFinishes: [buildDoorFinish(), buildDoorFinish({ name: 'Brass', baseColor: '#C9A85C' })],
    templates: [],
    ...overrides,
  };
}

/** Builds a design of the default size with all four surfaces selected. */
export function buildDesign(overrides: Partial<CabinDesign> = {}): CabinDesign {
  return { ...resolveDesign(buildProject(ALL_SURFACES), buildCatalog()), ...overrides };
}

export function buildWalls(sides: CatalogOption | null, rear = sides): CabinDesign['walls'] {
  return { left: sides, rear, right: sides };
}

/** Builds the walls of `buildDesign()` with another option on the rear wall. */
export function buildWallsWithRear(rear: CatalogOption): CabinDesign['walls'] {
  return { ...buildDesign().walls, rear };
}

/** Builds a rename. */
export function buildQueuedEdit(overrides: Partial<QueuedEdit> = {}): QueuedEdit {
  return {
    id: randomUUID(),
    projectId: 'project-1',
    projectName: 'Lobby A',
    timestampMs: Date.parse(CREATED_AT) + 1,
    operation: { type: 'update', changes: { name: 'Tower B' } },
    ...overrides,
  };
}

export function buildCabinSize(
  cabinWidthMm = 1100,
  cabinDepthMm = 1400,
  { cabinHeightMm = 2300, doorWidthMm = 900, doorHeightMm = 2000 } = {},
): CabinSize {
  return { cabinWidthMm, cabinDepthMm, cabinHeightMm, doorWidthMm, doorHeightMm };
}

/** Builds a template from the options of `buildCatalog()`. */
export function buildTemplate(overrides: Partial<ProjectTemplate> = {}): ProjectTemplate {
  return {
    id: 'template-1',
    name: 'Boardroom',
    thumbnailFileId: 'template-thumbnail',
    isThumbnailStale: false,
    active: true,
    design: { ...ALL_SURFACES, rearWallOptionId: 'wall-2' },
    ...overrides,
  };
}
