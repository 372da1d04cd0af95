/** Analytic occlusion and shadows in a box-shaped room. Lengths are metres. */
export const shadowFunctions = /* glsl */ `
const float WIDE_OCCLUSION = 0.38;
const float WIDE_OCCLUSION_RADIUS = 0.45;
const float CONTACT_OCCLUSION = 0.25;
const float CONTACT_OCCLUSION_RADIUS = 0.05;
const float MIN_RECESS_DEPTH = 0.03;
const float MAX_RECESS_DEPTH = 0.12;
const vec2 RECESS_SHADOWS = vec2(0.45, 0.6); // Of the jambs and of the header.
const vec2 RECESS_SHADOW_SLOPES = vec2(0.8, 1.6);
const float PLENUM_SHADOW = 0.94;
const float PLENUM_PENUMBRA = 0.014;

// Falls from 1 at zero to a quarter at 1; cheaper than exp().
vec3 computeFalloff(vec3 relativeDistance) {
  vec3 root = 1.0 / (1.0 + relativeDistance);
  return root * root;
}

// Returns the fraction of the hemisphere that the adjoining faces of the room leave open.
float computeCornerVisibility(vec3 normal) {
  vec3 toMin = abs(worldPosition - room.minCorner);
  vec3 toMax = abs(room.maxCorner - worldPosition);
  vec3 faceDistance = min(toMin, toMax);
  // The face that a surface lies on does not occlude it.
  vec3 exposure = min(1.0 - normal * sign(toMax - toMin), 1.0);
  vec3 occlusion = WIDE_OCCLUSION * computeFalloff(faceDistance / WIDE_OCCLUSION_RADIUS)
    + CONTACT_OCCLUSION * computeFalloff(faceDistance / CONTACT_OCCLUSION_RADIUS);
  vec3 visibility = 1.0 - exposure * occlusion;
  return visibility.x * visibility.y * visibility.z;
}

// Returns the distances to the nearest wall along x and along z, which are negative outside the room.
vec2 computeWallDistances() {
  return min(worldPosition.xz - room.minCorner.xz, room.maxCorner.xz - worldPosition.xz);
}

// Darkens the door leaves, which lie outside the room, near the jambs and the header.
float computeRecessShadow(vec3 normal) {
  vec2 depths = -computeWallDistances() * step(0.5, abs(normal.xz));
  float depth = max(depths.x, depths.y);
  if (depth < MIN_RECESS_DEPTH) return 1.0;
  vec2 jambDistances = min(worldPosition.xz - room.doorBounds.xy, room.doorBounds.zw - worldPosition.xz);
  vec2 edgeDistances = vec2(depths.x > depths.y ? jambDistances.y : jambDistances.x, room.doorHeight - worldPosition.y);
  vec2 edgeSlopes = edgeDistances / min(depth, MAX_RECESS_DEPTH);
  vec2 shadow = RECESS_SHADOWS * (1.0 - smoothstep(vec2(0.0), RECESS_SHADOW_SLOPES, edgeSlopes));
  return (1.0 - shadow.x) * (1.0 - shadow.y);
}

// Without a cove, the gap around the ceiling's body is unlit.
float computePlenumShadow(vec3 normal) {
  if (room.coveRadiance > 0.0 || normal.y < -0.1) return 1.0;
  return 1.0 - PLENUM_SHADOW * smoothstep(-PLENUM_PENUMBRA, 0.0, worldPosition.y - room.maxCorner.y);
}
`;
