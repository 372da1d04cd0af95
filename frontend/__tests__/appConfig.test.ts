import createConfig from '@/app.config';

function buildConfig(variables) {
  jest.replaceProperty(process, 'env', {
    API_URL: 'https://api.example.com',
    PRIVACY_POLICY_URL: 'https://example.com/privacy',
    ...variables,
  });
  return createConfig({ config: {} });
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['API_URL', undefined],
  ['API_URL', 'http://api.example.com'],
  ['PRIVACY_POLICY_URL', undefined],
])('a release build refuses %s=%s', (name, value) => {
  expect(() => buildConfig({ [name]: value })).toThrow(`${name} must be an https:// address`);
});

test("the server's address loses its trailing slash", () => {
  expect(buildConfig({ API_URL: 'https://api.example.com/' }).extra.apiUrl).toBe('https://api.example.com');
});
