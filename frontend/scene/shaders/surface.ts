/** Evaluates the finish at a fragment. */
export const surfaceFunctions = /* glsl */ `
uniform sampler2D patternMap;

const float FROSTED_METALNESS = 0.3;
const float FROSTED_ROUGHNESS = 0.6;
const float MIN_ALBEDO = 0.006;
const float SLOPE_PER_SQUARED_ROUGHNESS = 0.55;
const float MIN_LOBE_SLOPE = 0.001;
const float CURVATURE_BLUR = 0.33;
const vec2 RIPPLE_RADIANS_PER_METER = vec2(9.0, 4.3);

struct Surface {
  vec3 normal;
  vec3 grainAxis;
  vec3 crossGrainAxis;
  vec3 toEye;
  vec3 albedo;
  vec3 emission;
  float metalness;
  float roughness;
  vec3 bumpedNormal; // Includes ripples and texture relief; only reflections use it.
  vec3 reflectedRay;
  vec2 lobeSlopes; // GGX alpha along and across the grain.
  vec3 grainSpread; // The change of reflectedRay when the normal tilts by lobeSlopes.x.
  vec3 crossGrainSpread; // The same for lobeSlopes.y.
};

// Returns how much of the fragment is frosted or, on a backlit ceiling, open to the diffuser.
float samplePatternCoverage() {
  if (finish.patternScale.x == 0.0) return 0.0;
  vec2 coordinates = sheetPosition * finish.patternScale;
  coordinates = finish.isPatternMirrored ? vec2(abs(coordinates.x), coordinates.y) : coordinates + 0.5;
  vec3 texel = texture(patternMap, coordinates, MIP_BIAS).rgb;
  float level = min(texel.r, min(texel.g, texel.b));
  return clamp((level - finish.patternLevels.x) / (finish.patternLevels.y - finish.patternLevels.x), 0.0, 1.0);
}

// Returns the normal's slope across and along the grain.
vec2 computeBump(vec3 texel) {
  vec2 ripplePhase = sheetPosition * RIPPLE_RADIANS_PER_METER;
  float ripple = finish.waviness * sin(ripplePhase.x + 2.0 * sin(ripplePhase.y));
  return finish.bumpSlopes * clamp(texel.g / finish.meanTexelLevel - 1.0, -0.5, 0.5) + vec2(ripple, 0.0);
}

// The derivative of the reflected ray with respect to the normal's slope along axis.
vec3 differentiateReflection(Surface surface, vec3 axis) {
  return 2.0 * (dot(surface.toEye, axis) * surface.normal + dot(surface.toEye, surface.normal) * axis);
}

Surface sampleSurface() {
  Surface surface;
  surface.normal = normalize(worldNormal);
  vec3 grainDirection = abs(surface.normal.y) > 0.99 ? vec3(0.0, 0.0, 1.0) : vec3(0.0, 1.0, 0.0);
  surface.crossGrainAxis = normalize(cross(surface.normal, grainDirection));
  surface.grainAxis = cross(surface.crossGrainAxis, surface.normal);
  vec3 eyeOffset = eyePosition - worldPosition;
  eyeOffset.y += finish.viewSlopeBias * length(eyeOffset.xz);
  surface.toEye = normalize(eyeOffset);

  float coverage = samplePatternCoverage();
  vec3 texel = sampleColorMap();
  vec3 albedo = clamp(texel * finish.colorScale + finish.colorOffset, MIN_ALBEDO, 1.0);
  surface.albedo = mix(albedo, sqrt(albedo), coverage * finish.patternLightening) * vertexTint;
  surface.emission = finish.patternEmission * coverage;
  surface.metalness = mix(finish.metalness, min(finish.metalness, FROSTED_METALNESS), coverage);
  surface.roughness = mix(finish.roughness, FROSTED_ROUGHNESS, coverage);

  vec2 bump = computeBump(texel);
  surface.bumpedNormal = surface.normal + bump.x * surface.crossGrainAxis + bump.y * surface.grainAxis;
  surface.reflectedRay = reflect(-surface.toEye, surface.bumpedNormal);
  // A wider lobe on bevels and handrails suppresses specular aliasing.
  float curvature = CURVATURE_BLUR * length(fwidth(surface.normal));
  float slope = SLOPE_PER_SQUARED_ROUGHNESS * surface.roughness * surface.roughness + curvature + MIN_LOBE_SLOPE;
  surface.lobeSlopes = vec2(slope, slope + finish.brushSlope * (1.0 - coverage));
  surface.grainSpread = surface.lobeSlopes.x * differentiateReflection(surface, surface.grainAxis);
  surface.crossGrainSpread = surface.lobeSlopes.y * differentiateReflection(surface, surface.crossGrainAxis);
  return surface;
}
`;
