import { buildCatalog, buildCatalogOption } from '@/__tests__/support/factories';
import {
  buildNewOption,
  createOptionSchema,
  formatOptionInput,
  getOptionChanges,
} from '@/domain/catalog/optionForm';

function submitForm(optionOverrides, inputOverrides = {}) {
  const option = buildCatalogOption(optionOverrides);
  const input = { ...formatOptionInput(option, 'inches'), ...inputOverrides };
  return getOptionChanges(option, createOptionSchema(option.surface, input, 'inches').parse(input));
}

test.each([
  ['a textured wall', { repeatMode: 'tile' }],
  ['a plain color', { isPlainColor: true }],
  ['a door without etching', { surface: 'door', isPlainColor: true }],
  ['an existing door', { surface: 'door', material: 'existing', finishes: [] }],
  ['a backlit print', { surface: 'ceiling', layout: 'backlitPrint' }],
  ['see-through glass', { material: 'clearGlass' }],
])('the unedited form of %s has no changes', (_name, overrides) => {
  expect(submitForm(overrides)).toEqual({});
});

test('a new texture is sent without a color, which the server computes', () => {
  expect(submitForm({}, { textureFileId: 'file-1' })).toEqual({ textureFileId: 'file-1' });
});

test('a plain color removes the texture', () => {
  expect(submitForm({}, { source: 'color', baseColor: 'fa0' })).toEqual({
    textureFileId: null,
    baseColor: '#FFAA00',
  });
});

test('invalid text in a hidden field is ignored', () => {
  expect(submitForm({}, { source: 'image', baseColor: 'brown' })).toEqual({});
});

test('an unchecked finish is sent as a removal', () => {
  expect(submitForm({ surface: 'door' }, { finishes: ['Hairline steel'] })).toEqual({
    removedFinishes: ['Brass'],
  });
});

test("the suggested code ignores an own material's supplier reference", () => {
  const options = [
    buildCatalogOption({ code: 'WL-07' }),
    buildCatalogOption({ code: 'WL-90', ownerId: 'user-1' }),
  ];

  expect(buildNewOption(buildCatalog({ options }), 'wall').code).toBe('WL-08');
});
