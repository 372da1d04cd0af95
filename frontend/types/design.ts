import type { CatalogOption, DoorFinish, PrintTransform, Project, ProjectEdit } from './api';
import type { Size } from './size';

export type CabinSize = Pick<
  Project,
  'cabinWidthMm' | 'cabinDepthMm' | 'cabinHeightMm' | 'doorWidthMm' | 'doorHeightMm'
>;

type CabinSettings = Pick<
  Project,
  'handrailStyle' | 'mirrorStyle' | 'controlPanelSide' | 'colorTemperatureKelvin' | 'lightsOn'
>;

/** The project fields that determine the picture. */
export type DesignValues = CabinSize &
  CabinSettings &
  Pick<
    Project,
    | 'doorOptionId'
    | 'doorFinish'
    | 'wallOptionId'
    | 'rearWallOptionId'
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

/** DesignValues with catalog references resolved. A null option is a surface without a selection. */
export interface CabinDesign extends CabinSettings {
  size: CabinSize;
  door: CatalogOption | null;
  doorFinish: DoorFinish | null;
  wall: CatalogOption | null;
  /** Equals `wall` unless the project has a separate rear wall option. */
  rearWall: CatalogOption | null;
  ceiling: CatalogOption | null;
  print: CeilingPrint | null;
  floor: CatalogOption | null;
}

export type CameraPreset = 'entrance' | 'corner' | 'ceilingUp' | 'floor' | 'inside';

/** The walls that a selection in the Walls step applies to. */
export type WallTarget = 'all' | 'sides' | 'rear';

export type LengthUnits = 'millimeters' | 'inches';

/** An image readable without the network, with its exact size in pixels. */
export interface LocalImage extends Size {
  uri: string;
}
