/*
 * All values are millimetres. The walls are named as seen from the landing.
 * Elevation coordinates: a wall as seen from inside the cabin; x from its left edge, y up from the floor.
 * Plan coordinates (floor and ceiling): x from the left wall, y from the front wall to the rear wall.
 */
import type { Circle, Rectangle } from './shapes';

export const WALL_SIDES = ['left', 'rear', 'right'] as const;
export type WallSide = (typeof WALL_SIDES)[number];

export type PanelProfile = 'flat' | 'fluted' | 'raised' | 'padded';

/** Elevation coordinates. `skirting`, `panels` and `mirror` tile `outline` exactly. */
export interface WallLayout {
  outline: Rectangle;
  skirting: Rectangle;
  panels: Rectangle[];
  panelProfile: PanelProfile;
  /** Trim strips in the door finish, mounted over panel joints. */
  inlays: Rectangle[];
  mirror: Rectangle | null;
  handrail: Rectangle | null;
  controlPanel: Rectangle | null;
}

/** Elevation coordinates of the front wall, with the door closed. */
export interface DoorLeaf {
  outline: Rectangle;
  window: Rectangle | null;
  /** 0 is the track next to the wall; a telescoping leaf on track 1 passes behind it. */
  trackIndex: number;
  /** Signed distance along x to the open position; 0 for a hinged leaf. */
  travelMm: number;
}

/** Elevation coordinates. `panels` and `opening` tile `outline`; `leaves` tile `opening`. */
export interface FrontWallLayout {
  outline: Rectangle;
  /** The two returns and the transom, in the door finish. */
  panels: Rectangle[];
  opening: Rectangle;
  leaves: DoorLeaf[];
  /** A hinged leaf turns about the right edge of `opening`, toward the landing. */
  isHinged: boolean;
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

/** Plan coordinates. */
export interface CeilingLayout {
  style: CeilingStyle;
  outline: Rectangle;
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
  outline: Rectangle;
  /** `outline` inset by `borderWidthMm`, which is 0 without a border. */
  field: Rectangle;
  borderWidthMm: number;
  medallion: Circle | null;
}

export interface CabinLayout {
  walls: Record<WallSide, WallLayout>;
  front: FrontWallLayout;
  ceiling: CeilingLayout;
  floor: FloorLayout;
}
