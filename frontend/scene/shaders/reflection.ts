import { HANDRAIL_HEIGHT_MM, HANDRAIL_OFFSET_MM } from '@/domain/cabinLayout/handrails';

import { METERS_PER_MM } from '../units';

/** The room as a surface reflects it, without the lamps' highlights. Lengths are metres. */
export const reflectionFunctions = /* glsl */ `
uniform bool isDraft;

const float MAX_MIRROR_ROUGHNESS = 0.05;
const int MAX_BOUNCE_COUNT = 3;
const float MIRROR_REFLECTANCE = 0.86;
const float BLUR_WIDTH_PER_SLOPE = 2.8;
const float MIN_BLUR_RAY_LENGTH = 0.6;
const float BRUSH_SAMPLE_SPACING = 0.6;
const float HANDRAIL_HEIGHT = ${HANDRAIL_HEIGHT_MM * METERS_PER_MM};
const float HANDRAIL_OFFSET = ${HANDRAIL_OFFSET_MM * METERS_PER_MM};
const float HANDRAIL_SEARCH_RADIUS = 0.09;

struct RoomHit {
  vec3 position;
  float rayLength; // Over all bounces.
  vec3 transmission; // The tint of the mirrors along the ray.
};

// The square root of the wall's color, which is how a capture encodes it.
vec3 sampleMirrorWallTint(vec3 wallPosition) {
  return min(sampleCapture(wallPosition, 0.0).rgb * sqrt(CAPTURE_RANGE), 1.0);
}

// A capture shows a mirror as flat color, so the ray of a polished finish continues beyond each one.
RoomHit traceRoom(vec3 direction) {
  RoomHit hit = RoomHit(clampToRoom(worldPosition), 0.0, vec3(1.0));
  int bounceCount = finish.roughness < MAX_MIRROR_ROUGHNESS && hasCapture ? MAX_BOUNCE_COUNT : 0;
  for (int bounce = 0; bounce <= MAX_BOUNCE_COUNT; bounce++) {
    vec4 boundary = intersectBox(hit.position, direction, room.minCorner, room.maxCorner);
    hit.position += direction * boundary.w;
    hit.rayLength += boundary.w;
    vec3 hitWalls = boundary.xzx * step(0.0, direction.xzx * vec3(-1.0, -1.0, 1.0));
    bool isMirror = hit.position == clamp(hit.position, room.mirrorMin, room.mirrorMax);
    if (bounce == bounceCount || !(isMirror || dot(hitWalls, room.mirrorWalls) > 0.0)) break;
    direction *= 1.0 - 2.0 * boundary.xyz;
    hit.transmission *= isMirror ? vec3(MIRROR_REFLECTANCE) : sampleMirrorWallTint(hit.position);
  }
  return hit;
}

// The mip level blurs by the lobe's width along the grain; two more samples widen it across the grain.
// A draft takes one sample, at the mean of the two widths.
vec3 sampleRoom(Surface surface, RoomHit hit) {
  float slope = isDraft ? sqrt(surface.lobeSlopes.x * surface.lobeSlopes.y) : surface.lobeSlopes.x;
  float level = computeCaptureLevel(BLUR_WIDTH_PER_SLOPE * slope * (hit.rayLength + MIN_BLUR_RAY_LENGTH));
  vec3 texel = sampleCapture(hit.position, level).rgb;
  if (finish.brushSlope > 0.0 && !isDraft) {
    vec3 offset = BRUSH_SAMPLE_SPACING * hit.rayLength * surface.crossGrainSpread;
    texel = (texel + sampleCapture(hit.position - offset, level).rgb + sampleCapture(hit.position + offset, level).rgb) / 3.0;
  }
  return hit.transmission * decodeCapture(texel);
}

// A ray never returns to the wall that it leaves, so that wall's elevation is read where the ray passes the rail.
vec3 addHandrailReflection(vec3 reflection, Surface surface) {
  float rayLength = HANDRAIL_OFFSET / max(dot(surface.reflectedRay, surface.normal), 0.05);
  vec3 crossing = worldPosition + surface.reflectedRay * rayLength;
  if (!finish.hasHandrailReflection || abs(crossing.y - HANDRAIL_HEIGHT) > HANDRAIL_SEARCH_RADIUS) return reflection;
  float level = computeCaptureLevel(2.0 * abs(surface.grainSpread.y) * rayLength);
  vec4 texel = sampleCapture(crossing - surface.normal * HANDRAIL_OFFSET, level);
  return mix(decodeCapture(texel.rgb), reflection, texel.a);
}
`;
