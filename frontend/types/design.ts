import type { CatalogOption, DoorFinish, PrintTransform, Project, ProjectEdit } from './api';
import type { Size } from './size';

export type CabinSize = Pick<
  Project,
  'cabinWidthMm' | 'cabinDepthMm' | 'cabinHeightMm' | 'doorWidthMm' | 'doorHeightMm'
>;

export type FloorSize = Pick<CabinSize, 'cabinWidthMm' | 'cabinDepthMm'>;

/** The walls other than the front, as seen from the front landing. */
export type WallSide = Project['mirrorWall'];

export type WallLayoutName = NonNullable<Project['wallLayout']>;

type CabinSettings = Pick<
  Project,
  | 'doorPosition'
  | 'doorHand'
  | 'secondEntranceWall'
  | 'wallLayout'
  | 'handrailStyle'
  | 'handrailWalls'
  | 'mirrorStyle'
  | 'mirrorWall'
  | 'bumperRailCount'
  | 'controlPanelSide'
  | 'controlPanelStyle'
  | 'floorLabels'
  | 'colorTemperatureKelvin'
  | 'lightsOn'
  | 'accessibilityStandard'
>;

/** The project fields that describe the cabin. */
export type DesignValues = CabinSize &
  CabinSettings &
  Pick<
    Project,
    | 'doorOptionId'
    | 'doorFinish'
    | 'trimFinish'
    | 'wallOptionId'
    | 'leftWallOptionId'
    | 'rearWallOptionId'
    | 'rightWallOptionId'
    | 'ceilingOptionId'
    | 'ceilingUploadId'
    | 'printTransform'
    | 'floorOptionId'
  >;

export type ProjectChanges = Omit<ProjectEdit, 'updatedAt'>;

export interface CeilingPrint {
  fileId: string;
  transform: PrintTransform | null;
}

/** The stored choices with catalog references resolved. A null option is a surface without a selection. */
export interface CabinDesign extends CabinSettings {
  size: CabinSize;
  door: CatalogOption | null;
  doorFinish: DoorFinish | null;
  /** Null follows `doorFinish`. */
  trimFinish: DoorFinish | null;
  /** An entrance wall keeps its option, which applies again when the entrance is removed. */
  walls: Record<WallSide, CatalogOption | null>;
  ceiling: CatalogOption | null;
  print: CeilingPrint | null;
  floor: CatalogOption | null;
}

/** `inside` looks in through the hidden front wall; only `standing` has its eye in the cabin. */
export type CameraPreset = 'entrance' | 'corner' | 'ceilingUp' | 'floor' | 'inside' | 'standing';

/** A model that stands in the cabin to show its size. */
export type ScaleFigure = 'person' | 'wheelchair';

/** Narrows a preset's view to one part of the cabin. */
export interface CameraFraming {
  zoom: number;
  /** The height above the floor that is in the middle of the view. It defaults to the preset's. */
  centerHeightMm?: number;
  /** The part of the view's height that a header covers. The subject is centered in the rest. */
  topInsetFraction: number;
  /** The same for controls along the bottom. */
  bottomInsetFraction?: number;
  /** The fraction of the view's width that controls cover on its left. */
  leftInsetFraction?: number;
}

export type DetailsSection = 'size' | 'entrances' | 'fittings' | 'notes';

/** A panel of the Fittings section. */
export type Fitting = 'trim' | 'handrail' | 'mirror' | 'bumperRail' | 'controlPanel' | 'light';

export type LengthUnits = 'millimeters' | 'inches';

/** An image readable without the network, with its exact size in pixels. */
export interface LocalImage extends Size {
  uri: string;
}
