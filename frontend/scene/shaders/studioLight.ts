/** Non-physical terms that stand in for a photographer's lights, without which a uniform cabin looks matt. */
export const studioLightFunctions = /* glsl */ `
const float METAL_DESATURATION = 0.7;
const float METAL_FILL_LIGHT = 0.28;
const float MAX_FILL_LIGHT = 3.0; // Relative to the ambient light.
const float BAND_DISTANCE = 0.8; // Metres from the surface to the virtual lights; sets the bands' parallax.
const float FINE_BAND_FREQUENCY = 16.4;
const vec2 BAND_AMPLITUDES = vec2(-1.25, 3.0); // The fine bands scale with brushSlope.
const float HORIZONTAL_BAND_SCALE = 0.55;
const float TUBE_BAND_STRENGTH = 0.82;
const float ELEVATION_CONTRAST = 0.45;
const float HORIZON_CONTRAST = 0.7;
const float MEAN_WALL_FRACTION = 0.72;
const float HORIZON_WIDTH_PER_SLOPE = 5.0; // Metres.
const vec2 METAL_SATURATION_GAINS = vec2(0.28, -0.42); // In dark and in bright reflections.
const float MAX_POLISHED_ROUGHNESS = 0.3;
const float CONTACT_GAIN = 2.0;
const float CONTACT_RANGE = 0.8; // Metres.
const vec2 SHEEN_FREQUENCIES = vec2(3.1, -1.7);

// Returns the horizontal and vertical position, in metres, at which the reflected ray meets the virtual lights.
vec2 computeStudioPosition(Surface surface) {
  vec3 point = worldPosition + BAND_DISTANCE * surface.reflectedRay - 0.5 * (room.minCorner + room.maxCorner);
  if (abs(surface.normal.y) > 0.99) return HORIZONTAL_BAND_SCALE * point.xz;
  vec2 rightward = -round(surface.crossGrainAxis.xz);
  return vec2(dot(point.xz, rightward), point.y);
}

// Returns the logarithm of a gain that darkens the floor's reflection and brightens that of the upper walls.
float computeHorizon(Surface surface) {
  vec3 ray = surface.reflectedRay;
  float wallDistance = intersectBox(clampToRoom(worldPosition), vec3(ray.x, 0.0, ray.z), room.minCorner, room.maxCorner).w;
  float width = HORIZON_WIDTH_PER_SLOPE * surface.lobeSlopes.x;
  float wallFraction = smoothstep(-width, width, worldPosition.y + ray.y * wallDistance);
  return (HORIZON_CONTRAST * (wallFraction - MEAN_WALL_FRACTION) + ELEVATION_CONTRAST * ray.y) * abs(surface.grainAxis.y);
}

float computeMetalContrast(Surface surface, vec2 studioPosition) {
  vec2 phases = vec2(dot(finish.bandFrequencies, studioPosition), FINE_BAND_FREQUENCY * studioPosition.x);
  float sheetBands = finish.bandStrength * dot(BAND_AMPLITUDES * vec2(1.0, finish.brushSlope), cos(phases));
  float horizon = finish.neutrality * computeHorizon(surface);
  // Zero on faces that are aligned with the room.
  float tubeBands = -TUBE_BAND_STRENGTH * sin(FULL_TURN * surface.normal.y) * (1.0 - smoothstep(0.1, 0.28, surface.lobeSlopes.x));
  return (1.0 + tubeBands) * exp(surface.metalness * (isCapturePass ? 0.5 * sheetBands : sheetBands + horizon));
}

vec3 adjustMetalReflection(vec3 reflection, vec3 neutralLight, Surface surface, vec2 studioPosition) {
  float desaturation = METAL_DESATURATION * finish.neutrality * finish.neutrality;
  reflection = mix(reflection, vec3(dot(reflection, LUMINANCE_WEIGHTS)), desaturation);
  reflection = mix(reflection, min(neutralLight, MAX_FILL_LIGHT * room.ambientColor), METAL_FILL_LIGHT * finish.neutrality);
  float contrast = computeMetalContrast(surface, studioPosition);
  // Repeated reflection deepens the color of a metal's dark bands, and its bright bands tend toward white.
  vec3 hue = surface.albedo / max(surface.albedo.r, max(surface.albedo.g, surface.albedo.b));
  float saturationGain = mix(METAL_SATURATION_GAINS.x * finish.neutrality, METAL_SATURATION_GAINS.y, smoothstep(0.5, 2.1, contrast));
  return reflection * contrast * mix(vec3(1.0), hue, saturationGain);
}

float computePolish(Surface surface) {
  return 1.0 - smoothstep(0.0, MAX_POLISHED_ROUGHNESS, surface.roughness);
}

// The slanted streak by which the eye recognizes gloss.
float computeGlossSheen(Surface surface, vec2 studioPosition) {
  float wave = sin(dot(SHEEN_FREQUENCIES, studioPosition));
  float streak = smoothstep(0.45 - 6.0 * surface.roughness, 0.6 + 3.0 * surface.roughness, wave);
  return isCapturePass ? 0.0 : finish.sheenStrength * streak;
}

vec3 addStudioLight(vec3 reflection, vec3 neutralLight, Surface surface) {
  vec2 studioPosition = computeStudioPosition(surface);
  vec3 nonMetal = reflection + room.ambientColor * computeGlossSheen(surface, studioPosition);
  vec3 metal = adjustMetalReflection(reflection, neutralLight, surface, studioPosition);
  return mix(nonMetal, metal, min(2.0 * surface.metalness, 1.0));
}

// Strengthens the reflection of whatever stands on a polished surface, which a white floor would not show.
float computeContactGain(Surface surface, RoomHit hit) {
  return 1.0 + CONTACT_GAIN * computePolish(surface) * (1.0 - smoothstep(0.0, CONTACT_RANGE, hit.rayLength));
}

// An added reflection is invisible on pale stone, so the reflection also scales the diffuse light.
float computeDiffuseGain(vec3 reflection) {
  float level = dot(reflection, LUMINANCE_WEIGHTS);
  float wallLevel = meanWallLuminance * room.ambientColor.g;
  return hasCapture ? 1.0 + finish.reflectionContrast * (level - wallLevel) / (level + wallLevel) : 1.0;
}
`;
