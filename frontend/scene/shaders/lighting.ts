/** Direct and ambient light, and the lamps' highlights. Lengths are metres. */
export const lightingFunctions = /* glsl */ `
const float BEAM_SPILL = 0.1;
const float LAMP_RADIUS_SQUARED = 0.08;
const float LAMP_LOBE_SLOPE = 0.022;
const float HIGHLIGHT_ENERGY = 0.55;
const float MAX_HIGHLIGHT = 50.0;
const float EMITTER_RECESS = 0.03; // Of the cove and the area light, above the ceiling's face.
const float COVE_WASH_STRETCH = 1.7; // Lengthens the wash, as the light scattered inside a real cove does.
const vec2 METAL_COVE_FACTORS = vec2(0.7, 0.4); // At 1, the transom of a pale metal door is overexposed.
// A narrower lobe resolves the shape of strips and rings, which the capture has and one rectangle has not.
const vec2 AREA_HIGHLIGHT_SLOPES = vec2(0.01, 0.09);
// Ambient light that favors one direction separates adjoining walls of the same finish.
const float AMBIENT_DIRECTIONALITY = 0.16;
const float AMBIENT_GRADIENT = 0.3; // From the foot of a wall to its top.
const vec2 FACING_AMBIENT_GAINS = vec2(0.24, -0.1); // Of a surface that faces up, and down.
const float WALL_BOUNCE = 0.55;

struct Lighting {
  vec3 irradiance;
  vec3 highlight;
  float visibility;
};

// Returns the vector whose dot product with a normal is the form factor of a rectangle in the ceiling.
// It is the product of the exact results for two infinite strips.
vec3 computeFormFactors(vec4 bounds, float height) {
  vec4 offsets = bounds - worldPosition.xzxz;
  vec4 inverseDistances = inversesqrt(offsets * offsets + height * height);
  vec4 sines = offsets * inverseDistances;
  vec2 facing = 0.5 * (sines.zw - sines.xy);
  vec2 lateral = 0.5 * height * (inverseDistances.xy - inverseDistances.zw);
  return vec3(lateral.x * facing.y, facing.x * facing.y, lateral.y * facing.x);
}

// The reflection lobe where it meets the plane of the ceiling.
struct Footprint {
  vec2 center;
  vec2 squaredRadii;
  float weight; // The fraction of the lobe that points upward.
};

Footprint computeFootprint(Surface surface, float height) {
  vec3 ray = surface.reflectedRay;
  float verticalSpread = abs(surface.grainSpread.y) + abs(surface.crossGrainSpread.y) + 0.01;
  // The mean rise of the upward part of the lobe; it tends to ray.y for a steep ray.
  float hypotenuse = length(vec2(ray.y, verticalSpread));
  float rise = 0.5 * (ray.y + hypotenuse);
  vec2 run = ray.xz / rise;
  vec2 grainRadii = (surface.grainSpread.xz - run * surface.grainSpread.y) * height / rise;
  vec2 crossGrainRadii = (surface.crossGrainSpread.xz - run * surface.crossGrainSpread.y) * height / rise;
  vec2 squaredRadii = grainRadii * grainRadii + crossGrainRadii * crossGrainRadii + 1e-6;
  return Footprint(worldPosition.xz + run * height, squaredRadii, rise / hypotenuse);
}

// Returns the fraction of the lobe inside bounds; x / sqrt(1 + x * x) integrates GGX's slope distribution.
float integrateFootprint(Footprint footprint, vec4 bounds) {
  vec4 offsets = bounds - footprint.center.xyxy;
  vec4 integrals = offsets * inversesqrt(offsets * offsets + footprint.squaredRadii.xyxy);
  vec2 fractions = 0.5 * (integrals.zw - integrals.xy);
  return footprint.weight * fractions.x * fractions.y;
}

// This and the next two functions return a lamp's irradiance and its highlight.
vec2 computeAreaLight(Surface surface, Footprint footprint, float height) {
  float formFactor = max(dot(surface.normal, computeFormFactors(room.areaLightBounds, height)), 0.0);
  float blur = smoothstep(AREA_HIGHLIGHT_SLOPES.x, AREA_HIGHLIGHT_SLOPES.y, surface.lobeSlopes.x);
  return room.areaLightRadiance * vec2(formFactor, blur * integrateFootprint(footprint, room.areaLightBounds));
}

// The emitter is the ceiling's outline minus its body.
vec2 computeCoveLight(Surface surface, Footprint footprint, float height) {
  if (room.coveRadiance == 0.0) return vec2(0.0);
  vec4 outline = vec4(room.minCorner.xz, room.maxCorner.xz);
  vec4 body = outline + room.coveWidth * vec4(1.0, 1.0, -1.0, -1.0);
  float washHeight = height / COVE_WASH_STRETCH;
  float formFactor = dot(surface.normal, computeFormFactors(outline, washHeight) - computeFormFactors(body, washHeight));
  float highlight = integrateFootprint(footprint, outline) - integrateFootprint(footprint, body);
  return room.coveRadiance * mix(vec2(1.0), METAL_COVE_FACTORS, surface.metalness) * vec2(max(formFactor, 0.0), highlight);
}

vec2 computeDownlights(Surface surface) {
  vec2 lobeSlopes = surface.lobeSlopes + LAMP_LOBE_SLOPE;
  vec3 normal = surface.bumpedNormal;
  vec3 alongGrain = cross(surface.crossGrainAxis, normal) / lobeSlopes.x;
  vec3 acrossGrain = cross(surface.grainAxis, normal) / lobeSlopes.y;
  vec2 total = vec2(0.0);
  for (float index = 0.5; index < room.downlightCount; index++) {
    vec2 cell = floor(vec2(mod(index, room.downlightColumnCount), index / room.downlightColumnCount));
    vec3 offset = vec3(room.downlightOrigin + cell * room.downlightPitch, room.maxCorner.y).xzy - worldPosition;
    float distanceSquared = dot(offset, offset);
    vec3 toLight = offset * inversesqrt(distanceSquared + 1e-6);
    float beam = (smoothstep(room.beamCosines.x, room.beamCosines.y, toLight.y) + BEAM_SPILL) * max(toLight.y, 0.0);
    float irradiance = beam * max(dot(surface.normal, toLight), 0.0) / (distanceSquared + LAMP_RADIUS_SQUARED);
    vec3 halfway = toLight + surface.toEye;
    float normalComponent = max(dot(halfway, normal), 0.15);
    vec2 slopes = vec2(dot(halfway, alongGrain), dot(halfway, acrossGrain));
    // The square root of the GGX distribution times an approximate visibility term.
    float lobe = dot(halfway, halfway) / (normalComponent * (normalComponent * normalComponent + dot(slopes, slopes)));
    total += irradiance * vec2(1.0, lobe * lobe);
  }
  float peak = min(HIGHLIGHT_ENERGY / (lobeSlopes.x * lobeSlopes.y), MAX_HIGHLIGHT);
  return room.downlightIntensity * total * vec2(1.0, peak);
}

vec3 computeAmbientLight(vec3 normal, float visibility) {
  vec2 facing = max(vec2(normal.y, -normal.y), 0.0);
  float wallGradient = AMBIENT_GRADIENT * (worldPosition.y / room.maxCorner.y - 0.5) * (1.0 - abs(normal.y));
  float gain = 1.0 + wallGradient + AMBIENT_DIRECTIONALITY * abs(normal.z) + dot(FACING_AMBIENT_GAINS, facing);
  vec3 unoccluded = room.ambientColor * gain + room.floorBounceColor * facing.y * visibility * visibility;
  return unoccluded * mix(WALL_BOUNCE * room.wallColor, vec3(1.0), visibility);
}

Lighting computeLighting(Surface surface) {
  float height = max(room.maxCorner.y - worldPosition.y, 0.0) + EMITTER_RECESS;
  Footprint footprint = computeFootprint(surface, height);
  vec2 lamps = computeAreaLight(surface, footprint, height)
    + computeCoveLight(surface, footprint, height)
    + computeDownlights(surface);
  float visibility = computeCornerVisibility(surface.normal);
  vec3 irradiance = room.lampColor * lamps.x * mix(1.0, visibility, 0.4) + computeAmbientLight(surface.normal, visibility);
  // A highlight belongs to one viewpoint, so neither a capture nor a floor's steepened view may contain it.
  float highlight = isCapturePass || finish.viewSlopeBias > 0.0 ? 0.0 : lamps.y;
  return Lighting(irradiance * lightTint, room.lampColor * lightTint * highlight, visibility);
}
`;
