import { ALL_SURFACES, buildCatalog, buildCatalogOption, buildProject } from '@/__tests__/support/factories';
import { createTemplateSchema } from '@/domain/catalog/templateRules';

const catalog = buildCatalog();
catalog.options.push(
  buildCatalogOption({ id: 'own', surface: 'floor', name: 'Slate', ownerId: 'user-1' }),
  buildCatalogOption({ id: 'retired', surface: 'floor', active: false }),
);

test.each([
  [{ floorOptionId: null }, /^Floors: nothing is chosen/],
  [{ floorOptionId: 'own' }, /^Floors: “Slate \(own sample\)” is private/],
  [{ floorOptionId: 'retired' }, /^Floors: this choice is discontinued/],
  [{ ceilingOptionId: null, ceilingUploadId: 'upload-1' }, /^Ceiling: “Custom print” is private/],
])('a project with %j is refused with its cause', (overrides, expectedMessage) => {
  const project = buildProject({ ...ALL_SURFACES, ...overrides });

  const { error } = createTemplateSchema(catalog, [project]).safeParse({
    projectId: project.id,
    name: 'Hotel',
  });

  expect(error.issues).toMatchObject([{ message: expect.stringMatching(expectedMessage) }]);
});
