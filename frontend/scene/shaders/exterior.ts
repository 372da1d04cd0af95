/** What a glass wall shows: a steel shaft and an out-of-focus garden, traced without geometry. Lengths are metres. */
export const exteriorFunctions = /* glsl */ `
const vec2 SHAFT_CLEARANCES = vec2(0.16, 0.24); // From the cabin to the inner and outer faces of the steelwork.
const float SHAFT_HALF_HEIGHT = 50.0;
const float POST_INSET = 0.06; // From a corner of the cabin to a post's centre line.
const float POST_HALF_WIDTH = 0.035;
const float BEAM_PITCH = 1.72;
const float FIRST_BEAM_HEIGHT = 0.3;
const float BEAM_HALF_HEIGHT = 0.04;
const float PAVING_PITCH = 0.8;
const float PAVING_JOINT_BLUR = 0.016;
const vec3 STEEL_FACE_COLOR = vec3(0.13, 0.135, 0.14);
const vec3 STEEL_SIDE_COLOR = vec3(0.36, 0.38, 0.4);
const vec3 ZENITH_COLOR = vec3(0.56, 0.74, 1.1);
const vec3 HORIZON_COLOR = vec3(1.1, 1.2, 1.35);
const vec3 PAVING_COLOR = vec3(0.84, 0.8, 0.72);
const vec3 LAWN_COLOR = vec3(0.5, 0.58, 0.27);
const vec3 SHADED_FOLIAGE_COLOR = vec3(0.07, 0.13, 0.06);
const vec3 SUNLIT_FOLIAGE_COLOR = vec3(0.58, 0.68, 0.34);

// Value noise from -1 to 1.
float computeNoise(vec2 point) {
  vec2 cell = floor(point);
  vec4 corners = fract(437.585 * sin(dot(cell, vec2(1.0, 57.0)) + vec4(0.0, 1.0, 57.0, 58.0)));
  vec2 weights = smoothstep(0.0, 1.0, point - cell);
  vec2 rows = mix(corners.xz, corners.yw, weights.x);
  return 2.0 * mix(rows.x, rows.y, weights.y) - 1.0;
}

vec3 computeGroundColor(vec3 direction) {
  vec2 point = worldPosition.xz + direction.xz * worldPosition.y / max(-direction.y, 0.05);
  vec2 jointDistances = abs(fract(point / PAVING_PITCH) - 0.5) * PAVING_PITCH;
  vec2 joints = 1.0 - smoothstep(vec2(0.0), PAVING_JOINT_BLUR + fwidth(point), jointDistances);
  vec3 paving = PAVING_COLOR * (1.0 + 0.06 * computeNoise(2.0 * point) - 0.25 * max(joints.x, joints.y));
  return mix(paving, LAWN_COLOR, smoothstep(-0.19, -0.17, direction.y));
}

// Bands of ground, foliage and sky by elevation, with noise on their edges.
vec3 computeGardenColor(vec3 direction) {
  // The seam of the azimuth lies toward the front wall, which is never glass.
  vec2 angles = vec2(atan(direction.x, -direction.z), direction.y);
  float crowns = computeNoise(6.0 * angles);
  float leaves = 0.45 * computeNoise(19.0 * angles) + 0.35 * computeNoise(47.0 * angles) + 0.25 * computeNoise(103.0 * angles);
  vec3 sky = mix(HORIZON_COLOR, ZENITH_COLOR, smoothstep(0.0, 0.4, direction.y));
  float sunlight = clamp(0.62 + 0.2 * crowns + 0.45 * leaves + 1.6 * direction.y, 0.0, 1.0);
  vec3 foliage = mix(SHADED_FOLIAGE_COLOR, SUNLIT_FOLIAGE_COLOR, sunlight * sunlight);
  vec3 aboveGround = mix(foliage, sky, smoothstep(0.03, 0.09, direction.y - 0.09 * crowns - 0.11 * leaves));
  return mix(computeGroundColor(direction), aboveGround, smoothstep(-0.135, -0.11, direction.y + 0.008 * leaves));
}

// Returns how much of the pixel the posts and beams cover, on the box that lies clearance outside the cabin.
float computeSteelCoverage(vec3 direction, float clearance) {
  vec3 margins = vec3(clearance, SHAFT_HALF_HEIGHT, clearance);
  vec4 boundary = intersectBox(worldPosition, direction, room.minCorner - margins, room.maxCorner + margins);
  vec3 hit = worldPosition + direction * boundary.w;
  float postDistance = abs(dot(abs(hit.xz) - room.maxCorner.xz, boundary.zx) + POST_INSET);
  float beamDistance = BEAM_PITCH * abs(fract((hit.y - FIRST_BEAM_HEIGHT) / BEAM_PITCH + 0.5) - 0.5);
  float edgeDistance = min(postDistance - POST_HALF_WIDTH, beamDistance - BEAM_HALF_HEIGHT);
  return clamp(0.5 - edgeDistance / length(fwidth(worldPosition)), 0.0, 1.0);
}

vec3 computeExteriorColor(vec3 direction) {
  float middleCoverage = computeSteelCoverage(direction, 0.5 * (SHAFT_CLEARANCES.x + SHAFT_CLEARANCES.y));
  float sideCoverage = max(middleCoverage, computeSteelCoverage(direction, SHAFT_CLEARANCES.y));
  vec3 color = mix(computeGardenColor(direction), STEEL_SIDE_COLOR, sideCoverage);
  return mix(color, STEEL_FACE_COLOR, computeSteelCoverage(direction, SHAFT_CLEARANCES.x));
}
`;
