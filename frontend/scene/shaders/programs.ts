import { colorFunctions, ditherFunctions } from './color';
import { lightingFunctions } from './lighting';
import { reflectionFunctions } from './reflection';
import { shadowFunctions } from './shadows';
import { surfaceFunctions } from './surface';
import { varyings } from './varyings';
import { vertexShader } from './vertex';

const commonDeclarations = /* glsl */ `
${varyings}
uniform vec3 roomMin;
uniform vec3 roomMax;
uniform float roomOpacity;

const float FULL_TURN = 6.283185;
// Compensates for the absence of anisotropic filtering on expo-gl.
const float MIP_BIAS = -0.5;
${colorFunctions}
`;

const litFragmentShader = /* glsl */ `
${commonDeclarations}
${surfaceFunctions}
${shadowFunctions}
${lightingFunctions}
${reflectionFunctions}

// Below the physical 1, at which a dark polished floor disappears under the walls' reflection.
const float GRAZING_REFLECTANCE = 0.3;

void main() {
  Surface surface = sampleSurface();
  Lighting lighting = computeLighting(surface);
  vec3 direction = reflect(-surface.toEye, surface.normal);
  RoomHit hit = traceRoom(direction);

  vec3 normalReflectance = mix(vec3(reflectance * computeContactGain(surface, hit)), surface.albedo, surface.metalness);
  float grazing = 1.0 - clamp(dot(surface.normal, surface.toEye), 0.0, 1.0);
  float grazingSquared = grazing * grazing;
  float gloss = 1.0 - surface.roughness;
  vec3 fresnel = mix(normalReflectance, max(normalReflectance, GRAZING_REFLECTANCE * gloss * gloss), grazingSquared * grazingSquared * grazing);

  // A highlight belongs to one viewpoint, so a capture must not contain it.
  vec3 specular = computeReflection(surface, lighting, direction, hit) + (isCapturePass ? vec3(0.0) : lighting.highlight);
  vec3 diffuse = surface.albedo * (1.0 - surface.metalness) * computeDiffuseGain(specular) * lighting.irradiance;
  vec3 radiance = diffuse * (1.0 - fresnel * (1.0 - surface.metalness)) + specular * fresnel;
  gl_FragColor = vec4(encodeOutput(radiance * computeRecessShadow(surface.normal) + surface.emission), roomOpacity);
}
`;

const unlitFragmentShader = /* glsl */ `
${commonDeclarations}
uniform sampler2D colorMap;
uniform vec3 colorScale;

void main() {
  vec3 texel = decodeSrgb(texture(colorMap, mapCoordinates, MIP_BIAS).rgb);
  gl_FragColor = vec4(encodeOutput(texel * colorScale * vertexTint), roomOpacity);
}
`;

const glassFragmentShader = /* glsl */ `
${commonDeclarations}
uniform vec3 eyePosition;

const vec3 GLASS_COLOR = vec3(1.25, 1.55, 1.6);
const float CLEAR_OPACITY = 0.16;
const float STREAK_OPACITY = 0.15;
const vec2 STREAK_RADIANS_PER_METER = vec2(5.0, 3.4);
const float STREAK_PARALLAX = 6.0;

void main() {
  float phase = dot(sheetPosition, STREAK_RADIANS_PER_METER) + STREAK_PARALLAX * normalize(eyePosition - worldPosition).x;
  float streak = smoothstep(0.35, 0.75, sin(phase) + 0.35 * sin(3.0 * phase + 1.0));
  float opacity = CLEAR_OPACITY + STREAK_OPACITY * streak;
  gl_FragColor = vec4(encodeOutput(GLASS_COLOR * ambientColor), opacity * roomOpacity);
}
`;

// Halos replace a bloom pass and a shadow map.
const overlayFragmentShader = /* glsl */ `
${varyings}
uniform vec3 colorScale;
uniform float overlayOpacity;

void main() {
  float strength = vertexTint.r;
  gl_FragColor = vec4(sqrt(colorScale), overlayOpacity * strength * strength * strength);
}
`;

const backdropVertexShader = /* glsl */ `
varying vec2 clipPosition;

const float FAR_DEPTH = 0.9999;

void main() {
  clipPosition = position.xy;
  gl_Position = vec4(position.xy, FAR_DEPTH, 1.0);
}
`;

const backdropFragmentShader = /* glsl */ `
${ditherFunctions}
varying vec2 clipPosition;
uniform vec3 colorScale;

const float VIGNETTE_STRENGTH = 0.15;

void main() {
  float vignette = 1.0 - VIGNETTE_STRENGTH * dot(clipPosition, clipPosition);
  gl_FragColor = vec4(sqrt(colorScale) * vignette + computeDither(), 1.0);
}
`;

/** No source has a define and options change uniforms only, so nothing compiles after the first frame. */
export const PROGRAMS = {
  lit: { vertexShader, fragmentShader: litFragmentShader },
  unlit: { vertexShader, fragmentShader: unlitFragmentShader },
  glass: { vertexShader, fragmentShader: glassFragmentShader },
  overlay: { vertexShader, fragmentShader: overlayFragmentShader },
  backdrop: { vertexShader: backdropVertexShader, fragmentShader: backdropFragmentShader },
};

export type ProgramName = keyof typeof PROGRAMS;
