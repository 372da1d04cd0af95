import { captureFunctions } from './capture';
import { colorMapFunctions, ditherFunctions, luminanceWeights, outputFunctions } from './color';
import { exteriorFunctions } from './exterior';
import { lightingFunctions } from './lighting';
import { materialDeclarations } from './materialData';
import { reflectionFunctions } from './reflection';
import { shadowFunctions } from './shadows';
import { studioLightFunctions } from './studioLight';
import { surfaceFunctions } from './surface';
import { litVaryings, varyings } from './varyings';
import { litVertexShader, vertexShader } from './vertex';

const commonDeclarations = /* glsl */ `
${varyings}
${materialDeclarations}
${outputFunctions}
uniform vec3 eyePosition;
uniform float roomOpacity;

const float FULL_TURN = 6.283185;

// Schlick's approximation: 0 at normal incidence and 1 at a grazing angle.
float computeFresnelWeight(vec3 normal, vec3 toEye) {
  float grazing = 1.0 - clamp(dot(normal, toEye), 0.0, 1.0);
  float grazingSquared = grazing * grazing;
  return grazingSquared * grazingSquared * grazing;
}
`;

const litFragmentShader = /* glsl */ `
${commonDeclarations}
${litVaryings}
${luminanceWeights}
${colorMapFunctions}
${captureFunctions}
${surfaceFunctions}
${shadowFunctions}
${lightingFunctions}
${reflectionFunctions}
${studioLightFunctions}

const float UNCAPTURED_ROOM_ALBEDO = 0.8;
const float MAX_DRAFT_REFLECTION_ROUGHNESS = 0.35;

vec3 computeReflection(Surface surface, Lighting lighting, RoomHit hit) {
  vec3 neutralLight = UNCAPTURED_ROOM_ALBEDO * lighting.irradiance;
  vec3 reflection = neutralLight;
  bool isFaint = finish.metalness == 0.0 && finish.roughness > MAX_DRAFT_REFLECTION_ROUGHNESS;
  if (isDraft && isFaint) {
    reflection = room.wallColor * lighting.irradiance;
  } else if (hasCapture && finish.reflectance + finish.metalness > 0.0) {
    reflection = addHandrailReflection(sampleRoom(surface, hit), surface);
  }
  return addStudioLight(reflection, neutralLight, surface) * mix(1.0, lighting.visibility, surface.roughness);
}

// In a capture, alpha 0 marks the handrails, which stand off their wall.
float computeAlpha() {
  vec2 wallDistances = computeWallDistances();
  return isCapturePass ? step(min(wallDistances.x, wallDistances.y), 0.5 * HANDRAIL_OFFSET) : roomOpacity;
}

void main() {
  unpackFinish();
  unpackRoom();
  Surface surface = sampleSurface();
  Lighting lighting = computeLighting(surface);
  RoomHit hit = traceRoom(surface.reflectedRay);
  vec3 reflection = computeReflection(surface, lighting, hit);

  vec3 normalReflectance = mix(vec3(finish.reflectance * computeContactGain(surface, hit)), surface.albedo, surface.metalness);
  vec3 grazingReflectance = max(normalReflectance, finish.grazingReflectance * min(vertexTint, 1.0));
  vec3 fresnel = mix(normalReflectance, grazingReflectance, computeFresnelWeight(surface.normal, surface.toEye));
  vec3 diffuse = surface.albedo * (1.0 - surface.metalness) * computeDiffuseGain(reflection) * lighting.irradiance;
  vec3 radiance = diffuse * (1.0 - fresnel * (1.0 - surface.metalness)) + (reflection + lighting.highlight) * fresnel;
  float shadow = computeRecessShadow(surface.normal) * computePlenumShadow(surface.normal);
  gl_FragColor = vec4(encodeOutput(radiance * shadow + surface.emission), computeAlpha());
}
`;

const unlitFragmentShader = /* glsl */ `
${commonDeclarations}
${colorMapFunctions}

void main() {
  unpackFinish();
  gl_FragColor = vec4(encodeOutput(sampleColorMap() * finish.colorScale * vertexTint), roomOpacity);
}
`;

// Opaque: a wall is drawn only from inside the cabin, and geometry behind it would protrude in the cut-away.
const glassWallFragmentShader = /* glsl */ `
${commonDeclarations}
${captureFunctions}
${exteriorFunctions}

void main() {
  unpackFinish();
  unpackRoom();
  vec3 normal = normalize(worldNormal);
  vec3 direction = normalize(worldPosition - eyePosition);
  vec3 radiance = computeExteriorColor(direction) * finish.colorScale;
  if (hasCapture) {
    vec3 origin = clampToRoom(worldPosition);
    vec3 reflectedRay = reflect(direction, normal);
    vec3 hit = origin + reflectedRay * intersectBox(origin, reflectedRay, room.minCorner, room.maxCorner).w;
    float fresnel = mix(finish.reflectance, 1.0, computeFresnelWeight(normal, -direction));
    radiance = mix(radiance, decodeCapture(sampleCapture(hit, 0.5).rgb), fresnel);
  }
  gl_FragColor = vec4(encodeOutput(radiance), 1.0);
}
`;

const doorGlassFragmentShader = /* glsl */ `
${commonDeclarations}

const vec3 GLASS_COLOR = vec3(1.25, 1.55, 1.6);
const float CLEAR_OPACITY = 0.16;
const float STREAK_OPACITY = 0.15;
const vec2 STREAK_RADIANS_PER_METER = vec2(5.0, 3.4);
const float STREAK_PARALLAX = 6.0;

void main() {
  unpackRoom();
  float phase = dot(sheetPosition, STREAK_RADIANS_PER_METER) + STREAK_PARALLAX * normalize(eyePosition - worldPosition).x;
  float streak = smoothstep(0.35, 0.75, sin(phase) + 0.35 * sin(3.0 * phase + 1.0));
  float opacity = CLEAR_OPACITY + STREAK_OPACITY * streak;
  gl_FragColor = vec4(encodeOutput(GLASS_COLOR * room.ambientColor), opacity * roomOpacity);
}
`;

// Halos replace a bloom pass and a shadow map.
const overlayFragmentShader = /* glsl */ `
${varyings}
${materialDeclarations}

void main() {
  unpackFinish();
  float strength = vertexTint.r;
  gl_FragColor = vec4(sqrt(finish.colorScale), finish.overlayOpacity * strength * strength * strength);
}
`;

const backdropVertexShader = /* glsl */ `
attribute vec3 mapping; // Its x and y are the shape's own coordinates, which are in clip space.
varying vec2 clipPosition;

const float FAR_DEPTH = 0.9999;

void main() {
  clipPosition = mapping.xy;
  gl_Position = vec4(clipPosition, FAR_DEPTH, 1.0);
}
`;

const backdropFragmentShader = /* glsl */ `
${ditherFunctions}
${materialDeclarations}
varying vec2 clipPosition;

const float VIGNETTE_STRENGTH = 0.15;

void main() {
  unpackFinish();
  float vignette = 1.0 - VIGNETTE_STRENGTH * dot(clipPosition, clipPosition);
  gl_FragColor = vec4(sqrt(finish.colorScale) * vignette + computeDither(), 1.0);
}
`;

/** No source has a define and options change uniforms only, so nothing compiles after the first frame. */
export const PROGRAMS = {
  lit: { vertexShader: litVertexShader, fragmentShader: litFragmentShader },
  unlit: { vertexShader, fragmentShader: unlitFragmentShader },
  glassWall: { vertexShader, fragmentShader: glassWallFragmentShader },
  doorGlass: { vertexShader, fragmentShader: doorGlassFragmentShader },
  overlay: { vertexShader, fragmentShader: overlayFragmentShader },
  backdrop: { vertexShader: backdropVertexShader, fragmentShader: backdropFragmentShader },
};

export type ProgramName = keyof typeof PROGRAMS;
