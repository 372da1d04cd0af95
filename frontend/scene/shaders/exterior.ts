/** What a glass wall shows: a steel shaft and an out-of-focus garden, traced without geometry. Lengths are metres. */
export const exteriorFunctions = /* glsl */ `
const vec2 SHAFT_CLEARANCES = vec2(0.16, 0.24); // From the cabin to the inner and outer faces of the steelwork.
const float SHAFT_HALF_HEIGHT = 50.0;
const float POST_INSET = 0.04; // From a corner of the cabin to a post's centre line.
const float POST_HALF_WIDTH = 0.035;
const float BEAM_PITCH = 1.72;
const float FIRST_BEAM_HEIGHT = 0.3;
const float BEAM_HALF_HEIGHT = 0.04;
const vec3 STEEL_FACE_COLOR = vec3(0.3, 0.31, 0.32);
const vec3 STEEL_SIDE_COLOR = vec3(0.56, 0.58, 0.6);
const vec3 ZENITH_COLOR = vec3(0.46, 0.66, 1.0);
const vec3 HORIZON_COLOR = vec3(0.92, 1.0, 1.1);
const vec3 PAVING_COLOR = vec3(0.82, 0.8, 0.74);
const vec3 LAWN_COLOR = vec3(0.46, 0.58, 0.28);
const vec3 SHADED_FOLIAGE_COLOR = vec3(0.13, 0.24, 0.11);
const vec3 SUNLIT_FOLIAGE_COLOR = vec3(0.47, 0.62, 0.3);

// Smooth noise from -1 to 1.
float computeNoise(vec3 point) {
  vec3 waves = sin(point + 1.7 * sin(1.31 * point.yzx + 0.83 * point.zxy));
  return (waves.x + waves.y + waves.z) / 3.0;
}

vec3 computeGardenColor(vec3 direction) {
  float crowns = computeNoise(13.0 * direction);
  float leaves = computeNoise(47.0 * direction);
  vec3 sky = mix(HORIZON_COLOR, ZENITH_COLOR, smoothstep(0.0, 0.45, direction.y));
  float sunlight = clamp(0.55 + 0.35 * crowns + 0.3 * leaves + 2.0 * direction.y, 0.0, 1.0);
  vec3 foliage = mix(SHADED_FOLIAGE_COLOR, SUNLIT_FOLIAGE_COLOR, sunlight);
  vec3 ground = mix(PAVING_COLOR, LAWN_COLOR, smoothstep(-0.22, -0.17, direction.y));
  vec3 aboveGround = mix(foliage, sky, smoothstep(0.02, 0.08, direction.y - 0.09 * crowns - 0.035 * leaves));
  return mix(ground, aboveGround, smoothstep(-0.13, -0.1, direction.y + 0.008 * leaves));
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
