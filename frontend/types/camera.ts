export interface Interval {
  min: number;
  max: number;
}

/** An orbit about a focus point, which projects to the centre of the view unless `shiftXFraction` moves it. */
export interface CameraPose {
  focusHeightMeters: number;
  focusXMeters: number;
  focusZMeters: number;
  /** 0 looks from the landing toward the rear wall; positive values move the eye to the right. */
  yawRadians: number;
  /** Horizontal distance from the focus to the eye. */
  distanceMeters: number;
  eyeHeightMeters: number;
  /** 0 keeps the camera level and shifts the lens, so that joints stay vertical; 1 tilts it to the focus. */
  tiltFraction: number;
  /** Tangent of half the vertical field of view at zoom 1. */
  halfFovTangent: number;
  zoom: number;
  /** Shifts the picture to the right by this fraction of the view's width. */
  shiftXFraction: number;
  /** 0 shows the cut-away cabin, 1 the landing; values between cross-fade. */
  landingFraction: number;
  /** null allows full turns. */
  yawLimitsRadians: Interval | null;
  eyeHeightLimitsMeters: Interval;
  /** Tilts the camera away from the focus; positive values look up. */
  pitchRadians: number;
  /**
   * For an eye inside the cabin: the semi-axes of a loop about its centre, which replaces the orbit's circle.
   * The eye is thus always near the wall behind it, from where it sees the most.
   */
  standingPathMeters: { x: number; z: number } | null;
}
