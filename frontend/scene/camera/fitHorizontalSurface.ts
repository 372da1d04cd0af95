import { Vector2 } from 'three';

import type { CabinExtent } from '../units';

/** A tilted view of the floor or the ceiling. Lengths are metres. */
interface SurfaceView {
  yawRadians: number;
  distanceMeters: number;
  /** Vertical distance from the eye to the surface. */
  surfaceOffset: number;
  aspect: number;
}

interface SurfaceFit {
  /** Vertical distance from the eye to the focus, toward the surface. */
  focusOffset: number;
  halfFovTangent: number;
}

/** The height of the far walls that the view includes. */
const FAR_WALL_METERS = 0.4;
const PITCH_ITERATION_COUNT = 2;

/** Returns the narrowest view that contains all four corners of the surface. */
export function fitHorizontalSurface({ halfWidth, halfDepth }: CabinExtent, view: SurfaceView): SurfaceFit {
  const { yawRadians, distanceMeters, surfaceOffset, aspect } = view;
  const corners = [-halfWidth, halfWidth]
    .flatMap((x) =>
      [-halfDepth, halfDepth].map((z) => new Vector2(x, z).rotateAround(new Vector2(), yawRadians)),
    )
    .map(({ x, y }) => ({ lateral: Math.abs(x), forward: distanceMeters - y }));
  const forwardDistances = corners.map(({ forward }) => forward);
  const nearAngle = Math.atan2(surfaceOffset, Math.min(...forwardDistances));
  const farAngle = Math.atan2(surfaceOffset - FAR_WALL_METERS, Math.max(...forwardDistances));

  function computeHalfFovTangent(pitch: number): number {
    const cornerTangents = corners.map(
      ({ lateral, forward }) =>
        lateral / (forward * Math.cos(pitch) + surfaceOffset * Math.sin(pitch)) / aspect,
    );
    return Math.max(Math.tan(nearAngle - pitch), ...cornerTangents);
  }

  // Where the width decides the fit, the spare height shows more wall instead of the backdrop.
  let pitch = (nearAngle + farAngle) / 2;
  for (let iteration = 0; iteration < PITCH_ITERATION_COUNT; iteration++) {
    pitch = Math.max(nearAngle - Math.atan(computeHalfFovTangent(pitch)), farAngle / 2);
  }
  // With the focus beyond the surface, an orbit to the long side of a narrow cabin would look past the cabin.
  pitch = Math.min(pitch, Math.atan2(surfaceOffset, distanceMeters));
  return { focusOffset: distanceMeters * Math.tan(pitch), halfFovTangent: computeHalfFovTangent(pitch) };
}
