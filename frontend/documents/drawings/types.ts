import type { Circle, Point, Rectangle } from '@/domain/cabinLayout/shapes';
import type { FinishSchedule } from '@/domain/quotation/finishSchedule';
import type { PanelRow } from '@/domain/quotation/panelSchedule';
import type { LengthUnits } from '@/types/design';

/** A class in the SVG, and a layer in the DXF. */
export type Layer =
  | 'wall'
  | 'panel'
  | 'glazing'
  | 'finish'
  | 'door'
  | 'travel'
  | 'fitting'
  | 'light'
  | 'dimension'
  | 'mark'
  | 'key'
  | 'note';

export interface PolylineShape {
  type: 'polyline';
  layer: Layer;
  points: Point[];
  isClosed: boolean;
  /** A colour with which the SVG tints the shape. */
  tint?: string;
}

export interface CircleShape extends Circle {
  type: 'circle';
  layer: Layer;
}

/** The point is at half the text's height, and at its start or middle as `anchor` says. */
export interface TextShape extends Point {
  type: 'text';
  layer: Layer;
  text: string;
  fontSizeMm: number;
  anchor: 'start' | 'middle';
  /** Vertical text reads upward. */
  isVertical: boolean;
}

/** Coordinates are millimetres at full size, with y upward. */
export type Shape = PolylineShape | CircleShape | TextShape;

/** As in JSX, arrays are flattened and false or absent entries are omitted. */
export type ShapeTree = Shape | false | null | undefined | ShapeTree[];

export interface Drawing {
  number: number;
  title: string;
  /** From back to front. */
  shapes: Shape[];
  bounds: Rectangle;
}

export interface DrawingContext {
  schedule: FinishSchedule;
  panels: PanelRow[];
  units: LengthUnits;
  /** Full-size millimetres per CSS pixel of paper. Annotations have the same size on paper at every scale. */
  mmPerPx: number;
}
