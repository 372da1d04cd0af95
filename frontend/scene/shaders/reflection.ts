/** Box-projected reflections from the room's cube capture. */
export const reflectionFunctions = /* glsl */ `
uniform samplerCube captureMap;
uniform vec3 captureOrigin;
uniform float captureSize; // Pixels; 0 while no capture is available.

const float WALL_CLEARANCE = 0.002; // Metres.
const float ROUGHNESS_BLUR_TEXELS = 12.0;
const float GRAIN_BLUR_TEXELS = 24.0;
const int GRAIN_SAMPLE_COUNT = 4;
const float UNCAPTURED_ROOM_ALBEDO = 0.62;
const float ROUGH_METAL_NEUTRALITY = 0.5;
const vec2 BAND_FREQUENCIES = vec2(19.0, 47.0); // Integers keep the bands continuous around a full turn.
const vec2 BAND_AMPLITUDES = vec2(-0.95, 0.32);
const float SATIN_BAND_STRENGTH = 0.16;
const float TUBE_BAND_STRENGTH = 0.7;
const float SHEEN_FREQUENCY = 11.0;
const float SHEEN_SLANT = 6.0;
const float SHEEN_STRENGTH = 1.1;

vec3 sampleCapture(Surface surface, vec3 direction) {
  vec3 origin = clamp(worldPosition, roomMin + WALL_CLEARANCE, roomMax - WALL_CLEARANCE);
  vec3 exitDistances = mix(origin - roomMin, roomMax - origin, step(0.0, direction)) / max(abs(direction), 1e-5);
  float hitDistance = min(exitDistances.x, min(exitDistances.y, exitDistances.z));
  vec3 hitOffset = origin + direction * hitDistance - captureOrigin;
  // The mip level is the footprint of the reflection lobe as seen from captureOrigin.
  float footprintTexels = surface.coneAngle * hitDistance * inversesqrt(dot(hitOffset, hitOffset)) * captureSize;
  float minimumTexels = 1.0 + ROUGHNESS_BLUR_TEXELS * surface.roughness + GRAIN_BLUR_TEXELS * surface.grainStretch;
  float level = log2(min(max(footprintTexels, minimumTexels), captureSize / 4.0));

  int sampleCount = grainStretch > 0.0 ? GRAIN_SAMPLE_COUNT : 1;
  vec3 sampleStep = surface.grainAxis * 2.0 * surface.grainStretch * hitDistance / float(sampleCount);
  vec3 sampleOffset = hitOffset - sampleStep * 0.5 * float(sampleCount - 1);
  vec3 total = vec3(0.0);
  for (int index = 0; index < sampleCount; index++) {
    total += textureLod(captureMap, sampleOffset, level).rgb;
    sampleOffset += sampleStep;
  }
  return decodeCapture(total / float(sampleCount));
}

// Not physical. A uniform cabin has no contrast to reflect, so without these bands metal looks painted.
float computeMetalContrast(Surface surface, float azimuth) {
  float sheetBands = max(surface.grainStretch, SATIN_BAND_STRENGTH) * dot(BAND_AMPLITUDES, cos(BAND_FREQUENCIES * azimuth));
  // Zero on faces that are aligned with the room.
  float tubeBands = -TUBE_BAND_STRENGTH * sin(FULL_TURN * surface.normal.y) * (1.0 - smoothstep(0.2, 0.5, surface.coneAngle));
  return (1.0 + tubeBands) * exp(isCapturePass ? 0.5 * sheetBands : sheetBands);
}

// Not physical either: the slanted reflection of a studio light, by which the eye recognizes gloss.
float computeGlossSheen(Surface surface, vec3 direction, float azimuth) {
  float wave = sin(SHEEN_FREQUENCY * azimuth + SHEEN_SLANT * direction.y);
  float gloss = 1.0 - smoothstep(0.0, 0.3, surface.roughness);
  return isCapturePass ? 0.0 : SHEEN_STRENGTH * gloss * smoothstep(0.45 - 6.0 * surface.roughness, 0.6 + 3.0 * surface.roughness, wave);
}

vec3 computeReflection(Surface surface, Lighting lighting) {
  vec3 direction = reflect(-surface.toEye, surface.normal);
  vec3 neutralRoom = UNCAPTURED_ROOM_ALBEDO * lighting.irradiance;
  vec3 room = captureSize == 0.0 ? neutralRoom : sampleCapture(surface, direction);
  // Rough metal keeps its own color in a dark or strongly colored cabin.
  room = mix(room, neutralRoom, ROUGH_METAL_NEUTRALITY * surface.metalness * smoothstep(-0.1, 0.25, surface.roughness));
  float azimuth = atan(direction.x, direction.z + 1e-6);
  vec3 nonMetalReflection = room + ambientColor * computeGlossSheen(surface, direction, azimuth);
  vec3 reflection = mix(nonMetalReflection, room * computeMetalContrast(surface, azimuth), min(2.0 * surface.metalness, 1.0));
  return reflection * mix(1.0, lighting.occlusion, surface.roughness);
}
`;
