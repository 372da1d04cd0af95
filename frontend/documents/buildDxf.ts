import {
  Colors,
  DxfWriter,
  LWPolylineFlags,
  point3d,
  TextHorizontalAlignment,
  TextVerticalAlignment,
  Units,
} from '@tarikjabiri/dxf';

import { getWidth } from '@/domain/cabinLayout/shapes';
import { buildFinishSchedule, listScheduleRows } from '@/domain/quotation/finishSchedule';
import { buildPanelSchedule } from '@/domain/quotation/panelSchedule';
import type { DocumentRecord } from '@/types/documentRecord';

import { describeKey, DISCLAIMER, formatRevision, listProjectTitles } from './documentText';
import { drawText } from './drawings/annotations';
import { buildDrawings, computeMmPerPx } from './drawings/buildDrawings';
import { mapShapePoints } from './drawings/shapes';
import type { Drawing, DrawingContext, Layer, Shape } from './drawings/types';

// Annotations are sized for plotting at 1:20.
const MM_PER_PX = computeMmPerPx(20);
const DRAWING_GAP_MM = 500;
const TEXT_LINE_PITCH_MM = 100;
// A DXF text height is that of a capital letter.
const CAP_HEIGHT_EM = 0.72;
const DASHED_LINE = { name: 'DASHED', patternMm: [30, -20] };

const LAYERS: Record<Layer, { name: string; color: Colors; lineType?: string }> = {
  wall: { name: 'LIFT-WALL', color: Colors.White },
  panel: { name: 'LIFT-PANEL', color: Colors.Green },
  glazing: { name: 'LIFT-GLAZING', color: Colors.Cyan },
  finish: { name: 'LIFT-FINISH', color: Colors.Green },
  door: { name: 'LIFT-DOOR', color: Colors.Red },
  travel: { name: 'LIFT-DOOR-TRAVEL', color: Colors.Red, lineType: DASHED_LINE.name },
  fitting: { name: 'LIFT-FITTING', color: Colors.Magenta },
  light: { name: 'LIFT-LIGHT', color: Colors.Yellow },
  dimension: { name: 'LIFT-DIMENSION', color: Colors.White },
  mark: { name: 'LIFT-MARK', color: Colors.White },
  key: { name: 'LIFT-KEY', color: Colors.White },
  note: { name: 'LIFT-NOTE', color: Colors.White },
};

/** A line break would end the value. "^", "%%" and "\U+" start control codes, so they become Unicode escapes. */
function escapeText(text: string): string {
  return text
    .replace(/\p{Cc}+/gu, ' ')
    .replace(/[\\^]|%(?=%)/g, (character) => `\\U+00${character.charCodeAt(0).toString(16).toUpperCase()}`);
}

function addShape(writer: DxfWriter, shape: Shape): void {
  const layerName = LAYERS[shape.layer].name;
  if (shape.type === 'polyline') {
    const flags = shape.isClosed ? LWPolylineFlags.Closed : LWPolylineFlags.None;
    writer.addLWPolyline(
      shape.points.map((point) => ({ point })),
      { layerName, flags },
    );
  } else if (shape.type === 'circle') {
    writer.addCircle(point3d(shape.x, shape.y), shape.radius, { layerName });
  } else {
    const position = point3d(shape.x, shape.y);
    writer.addText(position, shape.fontSizeMm * CAP_HEIGHT_EM, escapeText(shape.text), {
      layerName,
      rotation: shape.isVertical ? 90 : 0,
      secondAlignmentPoint: position,
      horizontalAlignment:
        shape.anchor === 'start' ? TextHorizontalAlignment.Left : TextHorizontalAlignment.Center,
      verticalAlignment: TextVerticalAlignment.Middle,
    });
  }
}

function drawTextLines(lines: string[], x: number, topY: number): Shape[] {
  return lines.map((line, index) =>
    drawText({ mmPerPx: MM_PER_PX }, 'note', line, {
      x,
      y: topY - index * TEXT_LINE_PITCH_MM,
      anchor: 'start',
    }),
  );
}

/** Places `drawings` in a row, each with its origin on the x axis at a whole millimetre, above its title. */
function arrangeDrawings(drawings: Drawing[], titleY: number): Shape[] {
  let leftMm = drawings[0]?.bounds.left ?? 0;
  return drawings.flatMap(({ number, title, shapes, bounds }) => {
    const originX = Math.round(leftMm - bounds.left);
    leftMm += getWidth(bounds) + DRAWING_GAP_MM;
    return [
      ...shapes.map((shape) => mapShapePoints(shape, ({ x, y }) => ({ x: x + originX, y }))),
      ...drawTextLines([`${number} ${title}`], originX, titleY),
    ];
  });
}

/** Returns the plans and elevations at full size in millimetres, as an AutoCAD 2007 DXF file. */
export function buildDxf(record: DocumentRecord): string {
  const schedule = buildFinishSchedule(record.content.design, 'millimeters');
  const context: DrawingContext = {
    schedule,
    // The marks must be those of the PDF and the CSV, which use the revision's units.
    panels: buildPanelSchedule(schedule, record.content.units),
    units: 'millimeters',
    mmPerPx: MM_PER_PX,
  };
  const drawings = buildDrawings(context);
  const titleY = Math.min(...drawings.map(({ bounds }) => bounds.bottom)) - TEXT_LINE_PITCH_MM;
  const notes = [
    listProjectTitles(record.content).join(' · '),
    formatRevision(record),
    `Nominal inside dimensions in millimetres. ${DISCLAIMER}`,
    ...listScheduleRows(schedule).map((row) => `${row.key} ${describeKey(row)}`),
  ];

  const writer = new DxfWriter();
  writer.setUnits(Units.Millimeters);
  // This DXF version is always UTF-8, but some readers detect that only if the header also names a code page.
  writer.setVariable('$DWGCODEPAGE', { 3: 'ANSI_1252' });
  // The default font has Latin letters only.
  writer.document.styleStandard.fontFileName = 'arial.ttf';
  writer.addLType(DASHED_LINE.name, '_ _ _', DASHED_LINE.patternMm);
  Object.values(LAYERS).forEach(({ name, color, lineType }) => writer.addLayer(name, color, lineType));
  for (const shape of [
    ...arrangeDrawings(drawings, titleY),
    ...drawTextLines(notes, 0, titleY - DRAWING_GAP_MM),
  ]) {
    addShape(writer, shape);
  }
  return writer.stringify();
}
