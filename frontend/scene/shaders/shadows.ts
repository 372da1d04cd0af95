/** Analytic occlusion and shadows in a box-shaped room. Lengths are metres. */
export const shadowFunctions = /* glsl */ `
uniform vec2 doorOpening; // Half width and height.
uniform vec4 handrailPlan; // abs(x) of the side rails, z of the rear rail, z of the left and right front ends.
uniform vec2 handrailSection; // Height above the floor, and shadow strength (0 without a handrail).

const float WIDE_OCCLUSION = 0.3;
const float WIDE_OCCLUSION_RADIUS = 0.42;
const float CONTACT_OCCLUSION = 0.25;
const float CONTACT_OCCLUSION_RADIUS = 0.06;
const float MIN_RECESS_DEPTH = 0.03;
const float MAX_RECESS_DEPTH = 0.12;
const float JAMB_SHADOW = 0.45;
const float HEADER_SHADOW = 0.6;
const float HEADER_SHADOW_SLOPE = 1.6;
const float HANDRAIL_SHADOW_RADIUS = 0.026;
const float HANDRAIL_PENUMBRA_SLOPE = 0.16;
const float HANDRAIL_SHADOW_RANGE = 0.6;

// Falls from 1 at zero to a quarter at 1; cheaper than exp().
vec3 computeFalloff(vec3 relativeDistance) {
  vec3 root = 1.0 / (1.0 + relativeDistance);
  return root * root;
}

float computeCornerOcclusion(vec3 normal) {
  vec3 toMin = abs(worldPosition - roomMin);
  vec3 toMax = abs(roomMax - worldPosition);
  vec3 faceDistance = min(toMin, toMax);
  // The face that a surface lies on does not occlude it.
  vec3 exposure = min(1.0 - normal * sign(toMax - toMin), 1.0);
  vec3 occlusion = WIDE_OCCLUSION * computeFalloff(faceDistance / WIDE_OCCLUSION_RADIUS)
    + CONTACT_OCCLUSION * computeFalloff(faceDistance / CONTACT_OCCLUSION_RADIUS);
  vec3 visibility = 1.0 - exposure * occlusion;
  return visibility.x * visibility.y * visibility.z;
}

// Darkens the door leaves, which lie outside the room, near the jambs and the header.
float computeRecessShadow(vec3 normal) {
  float depth = max(roomMin.z - worldPosition.z, worldPosition.z - roomMax.z);
  if (depth < MIN_RECESS_DEPTH || abs(normal.z) < 0.5) return 1.0;
  vec2 edgeSlope = max(doorOpening - vec2(abs(worldPosition.x), worldPosition.y), 0.0) / min(depth, MAX_RECESS_DEPTH);
  vec2 shadow = vec2(JAMB_SHADOW, HEADER_SHADOW) * (1.0 - smoothstep(vec2(0.0), vec2(0.8, HEADER_SHADOW_SLOPE), edgeSlope));
  return (1.0 - shadow.x) * (1.0 - shadow.y);
}

// Intersects the ray to the ceiling's centre with the plane of the handrails.
float computeHandrailShadow() {
  float drop = max(handrailSection.x - worldPosition.y, 0.0);
  vec3 crossing = mix(worldPosition, vec3(0.0, roomMax.y, 0.0), drop / max(roomMax.y - worldPosition.y, 0.01));
  float frontEnd = crossing.x < 0.0 ? handrailPlan.z : handrailPlan.w;
  vec3 toCorner = vec3(abs(crossing.x) - handrailPlan.x, crossing.y - handrailSection.x, crossing.z - handrailPlan.y);
  vec3 toSideRail = vec3(toCorner.xy, crossing.z - clamp(crossing.z, handrailPlan.y, frontEnd));
  vec3 toRearRail = vec3(max(toCorner.x, 0.0), toCorner.yz);
  float railDistance = sqrt(min(dot(toSideRail, toSideRail), dot(toRearRail, toRearRail)));
  float shadow = 1.0 - smoothstep(0.0, HANDRAIL_SHADOW_RADIUS + HANDRAIL_PENUMBRA_SLOPE * drop, railDistance);
  return 1.0 - handrailSection.y * shadow * computeFalloff(vec3(drop / HANDRAIL_SHADOW_RANGE)).x;
}
`;
