import {
  buildCatalog,
  buildCatalogOption,
  buildDoorFinish,
  buildTemplate,
} from '@/__tests__/support/factories';
import { catalogSchema } from '@/services/catalogSchema';

function parseWithOption(values) {
  return catalogSchema.parse(buildCatalog({ options: [buildCatalogOption(values)] }));
}

test('a valid catalog is unchanged, with fields that this version does not know', () => {
  const catalog = buildCatalog({
    options: [buildCatalogOption({ origin: 'Italy' })],
    templates: [buildTemplate()],
  });

  expect(catalogSchema.parse(catalog)).toEqual(catalog);
});

test('an object that is not a catalog is refused', () => {
  expect(catalogSchema.safeParse({ revision: 1 }).success).toBe(false);
});

test("an option's unknown material is displayed as laminate", () => {
  expect(parseWithOption({ material: 'cork' }).options[0].material).toBe('laminate');
});

test("a door finish's unknown material is displayed as laminate", () => {
  const catalog = buildCatalog({ doorFinishes: [buildDoorFinish({ material: 'cork' })] });

  expect(catalogSchema.parse(catalog).doorFinishes[0].material).toBe('laminate');
});

test("an unknown layout is displayed as its surface's first", () => {
  expect(parseWithOption({ surface: 'floor', layout: 'chevron' }).options[0].layout).toBe('plain');
});

test('an option of an unknown surface is omitted', () => {
  expect(parseWithOption({ surface: 'seat' }).options).toEqual([]);
});

test('a catalog with a fallback loses its revision, so that an updated app fetches it again', () => {
  expect(parseWithOption({ material: 'cork' }).revision).not.toBe(buildCatalog().revision);
});

test("a template in an earlier version's cache gets a design", () => {
  const design = { doorOptionId: 'door-1', doorFinish: 'Brass', rearWallOptionId: null };
  const template = { id: 'template-1', name: 'Boardroom', thumbnailFileId: 'thumbnail', ...design };

  expect(catalogSchema.parse({ ...buildCatalog(), templates: [template] }).templates[0].design).toEqual(
    design,
  );
});

test("a template's unknown design value is omitted", () => {
  const templates = [buildTemplate({ design: { handrailStyle: 'oval', mirrorStyle: 'full' } })];

  expect(catalogSchema.parse(buildCatalog({ templates })).templates[0].design).toEqual({
    mirrorStyle: 'full',
  });
});
