/*
 * All values are millimetres. The walls are named as seen from the front landing.
 * Elevation coordinates: a wall as seen from inside the cabin; x from its left edge, y up from the floor.
 * Plan coordinates (floor and ceiling): x from the left wall, y from the front wall to the rear wall.
 */
import type { CabinDesign, WallSide } from '@/types/design';

import type { Circle, Rectangle } from './shapes';

/** Clockwise in plan: the right edge of each elevation meets the left edge of the next. */
export const WALL_NAMES = ['left', 'rear', 'right', 'front'] as const;
export type WallName = (typeof WALL_NAMES)[number];

export type WallKind = 'paneled' | 'glazed' | 'entrance';

/**
 * `existing` is "Keep existing". A surface that is not `selected` is laid out plain, so that it shows no
 * choice: a wall without joints, a door of one sliding leaf, a ceiling without lamps.
 */
export type SelectionStatus = 'selected' | 'existing' | 'unselected';

export type DoorOperation = 'centerOpening' | 'sideOpening' | 'swing';

/** A difference between a stored value and the buildable cabin. */
export interface Adjustment {
  part: 'secondEntrance' | 'controlPanel' | 'mirror' | 'handrail';
  /** A complete sentence for users. */
  message: string;
}

/**
 * A design whose values are consistent with each other:
 * - `walls` is null for an entrance wall;
 * - `doorFinish` is null for an existing door, and `trimFinish` has fallen back to `doorFinish`;
 * - `mirrorWall` and `handrailWalls` are the actual walls, and the style of an omitted fitting is `none`.
 */
export interface BuildableCabin extends Omit<CabinDesign, 'controlPanelSide'> {
  wallKinds: Record<WallName, WallKind>;
  doorOperation: DoorOperation;
  /** Null without a second entrance. */
  secondDoorWidthMm: number | null;
  controlPanelWall: WallSide;
  trimStatus: SelectionStatus;
  adjustments: Adjustment[];
}

export type PanelProfile = 'flat' | 'fluted' | 'raised' | 'padded';

/** Elevation coordinates, with the door closed. */
export interface DoorLeaf {
  outline: Rectangle;
  window: Rectangle | null;
  /** 0 is the track next to the wall; a telescoping leaf on track 1 passes behind it. */
  trackIndex: number;
  /** Signed distance along x to the open position; 0 for a hinged leaf. */
  travelMm: number;
}

/** Elevation coordinates. `leaves` tile `opening`. */
export interface EntranceLayout {
  /** Of the door option. */
  status: SelectionStatus;
  opening: Rectangle;
  leaves: DoorLeaf[];
  /** The edge of `opening` about which a swing door turns toward the landing; null for a sliding door. */
  hingeEdge: 'left' | 'right' | null;
}

/** Elevation coordinates. */
export interface ControlButton extends Circle {
  action: 'floor' | 'open' | 'alarm' | 'close';
  /** Null unless `action` is `floor`. The labels are placeholders while the design has no `floorLabels`. */
  floorLabel: string | null;
}

/** Elevation coordinates. */
export interface ControlPanelLayout {
  outline: Rectangle;
  /** A full-height panel is flush and replaces part of the wall; a plate is mounted on one panel. */
  isFlush: boolean;
  display: Rectangle;
  buttons: ControlButton[];
}

/** An end either returns to the wall, or meets the next wall's handrail in the middle of the corner's arc. */
export type HandrailEnd = 'return' | 'corner';

/** The part of a handrail that is on one wall, in elevation coordinates. */
export interface HandrailLayout {
  /** Its left and right edges are the ends of the centre line. */
  outline: Rectangle;
  leftEnd: HandrailEnd;
  rightEnd: HandrailEnd;
  /** Along the centre line, bends included. */
  lengthMm: number;
  /** The wall plates between the ends. */
  brackets: Circle[];
}

/**
 * Elevation coordinates. These tile `outline` exactly: `panels`, `panes`, `trimPanels`, `frame`, `skirting`,
 * `mirror`, the entrance's opening and a flush control panel. Everything else is mounted in front of them.
 */
export interface WallLayout {
  kind: WallKind;
  /** Of the wall's option or, for an entrance wall, of the trim. */
  status: SelectionStatus;
  outline: Rectangle;
  /** In the wall's option; empty unless the wall is paneled. */
  panels: Rectangle[];
  panelProfile: PanelProfile;
  /** In the wall's option; empty unless the wall is glazed. */
  panes: Rectangle[];
  /** In the trim finish: an entrance's returns and transom, or the panel behind a plate on a glazed wall. */
  trimPanels: Rectangle[];
  /** In the trim finish: the posts and rails around `panes`. */
  frame: Rectangle[];
  /** In the trim finish. Null unless the wall is paneled, and for an existing wall. */
  skirting: Rectangle | null;
  entrance: EntranceLayout | null;
  mirror: Rectangle | null;
  controlPanel: ControlPanelLayout | null;
  /** Strips in the trim finish, mounted over panel joints. */
  inlays: Rectangle[];
  /** From left to right; two where the control panel interrupts the handrail. */
  handrails: HandrailLayout[];
  bumperRails: Rectangle[];
}

export type CeilingStyle =
  | 'fourDownlights'
  | 'sixDownlights'
  | 'pinSpots'
  | 'fullLightPanel'
  | 'framedLightPanel'
  | 'cove'
  | 'linearStrips'
  | 'haloRing'
  | 'backlitScreen'
  | 'starlight'
  | 'backlitPrint';

/** Plan coordinates. `field` and `surround` tile `outline`. */
export interface CeilingLayout {
  /** A custom print is `selected`. */
  status: SelectionStatus;
  style: CeilingStyle;
  outline: Rectangle;
  /** The area of the ceiling option or the custom print. */
  field: Rectangle;
  /** In the trim finish; empty unless the option or print is a single light panel. */
  surround: Rectangle[];
  /** The suspended ceiling. The gap between it and `outline` is a shadow gap or a light cove. */
  body: Rectangle;
  hasCoveLight: boolean;
  /** They tile `body`. */
  panels: Rectangle[];
  downlights: Circle[];
  /** Luminous areas within `body`: diffusers, strips, a backlit screen or the print panel. */
  lightPanels: Rectangle[];
  lightRing: (Circle & { innerRadius: number }) | null;
}

/** Plan coordinates. */
export interface FloorLayout {
  status: SelectionStatus;
  outline: Rectangle;
  /** `outline` inset by `borderWidthMm`, which is 0 without a border. */
  field: Rectangle;
  borderWidthMm: number;
  medallion: Circle | null;
}

export interface CabinLayout {
  /** The result of `resolveCabin`, from which everything below is computed. */
  cabin: BuildableCabin;
  walls: Record<WallName, WallLayout>;
  ceiling: CeilingLayout;
  floor: FloorLayout;
}
