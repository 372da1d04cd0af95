/** Evaluates the finish at a fragment. */
export const surfaceFunctions = /* glsl */ `
uniform vec3 eyePosition;
uniform sampler2D colorMap;
uniform vec3 colorScale;
uniform vec3 colorOffset;
uniform float metalness;
uniform float roughness;
uniform float reflectance; // Of a non-metal at normal incidence.
uniform float grainStretch; // Length of a brushed reflection in radians.
uniform float waviness; // Slope of a polished sheet's ripples.
uniform float viewSlopeBias; // Steepens the view of a floor, which then reflects the upper walls and the lamps.

uniform sampler2D patternMap;
uniform vec2 patternScale; // Repeats per metre; zero without a pattern.
uniform vec2 patternLevels; // The darkest channel's values at no coverage and at full coverage.
uniform bool isPatternMirrored;
uniform vec3 patternEmission;
uniform float patternLightening;

const float FROSTED_METALNESS = 0.3;
const float FROSTED_ROUGHNESS = 0.6;
const float MIN_ALBEDO = 0.006;
const float CURVATURE_BLUR = 0.6;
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
  float grainStretch;
  float coneAngle; // Half angle of the reflection lobe in radians.
};

// Returns how much of the fragment is frosted or, on a backlit ceiling, open to the diffuser.
float samplePatternCoverage() {
  if (patternScale.x == 0.0) return 0.0;
  vec2 coordinates = sheetPosition * patternScale;
  coordinates = isPatternMirrored ? vec2(abs(coordinates.x), coordinates.y) : coordinates + 0.5;
  vec3 texel = texture(patternMap, coordinates, MIP_BIAS).rgb;
  float level = min(texel.r, min(texel.g, texel.b));
  return clamp((level - patternLevels.x) / (patternLevels.y - patternLevels.x), 0.0, 1.0);
}

Surface sampleSurface() {
  Surface surface;
  vec3 normal = normalize(worldNormal);
  vec3 grainDirection = abs(normal.y) > 0.99 ? vec3(0.0, 0.0, 1.0) : vec3(0.0, 1.0, 0.0);
  surface.crossGrainAxis = normalize(cross(normal, grainDirection));
  surface.grainAxis = cross(surface.crossGrainAxis, normal);
  vec2 ripplePhase = sheetPosition * RIPPLE_RADIANS_PER_METER;
  surface.normal = normal + surface.crossGrainAxis * waviness * sin(ripplePhase.x + 2.0 * sin(ripplePhase.y));
  vec3 eyeOffset = eyePosition - worldPosition;
  eyeOffset.y += viewSlopeBias * length(eyeOffset.xz);
  surface.toEye = normalize(eyeOffset);

  float coverage = samplePatternCoverage();
  vec3 texel = decodeSrgb(texture(colorMap, mapCoordinates, MIP_BIAS).rgb);
  vec3 albedo = clamp(texel * colorScale + colorOffset, MIN_ALBEDO, 1.0);
  surface.albedo = mix(albedo, sqrt(albedo), coverage * patternLightening) * vertexTint;
  surface.emission = patternEmission * coverage;
  surface.metalness = mix(metalness, min(metalness, FROSTED_METALNESS), coverage);
  surface.roughness = mix(roughness, FROSTED_ROUGHNESS, coverage);
  surface.grainStretch = grainStretch * (1.0 - coverage);
  // A wider lobe on bevels and handrails suppresses specular aliasing.
  surface.coneAngle = surface.roughness * surface.roughness + CURVATURE_BLUR * length(fwidth(normal));
  return surface;
}
`;
