test('importing the renderer leaves console.warn and the missing DOM unchanged', () => {
  const originalWarn = console.warn;

  jest.requireActual('@/adapters/graphics/createRenderer');

  expect(console.warn).toBe(originalWarn);
  expect(globalThis.document).toBeUndefined();
});
