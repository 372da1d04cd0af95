import createConfig from '@/app.config';

afterEach(() => delete process.env.API_URL);

test.each(['', 'http://api.example.com', 'api.example.com'])(
  'a release build refuses the server address "%s"',
  (apiUrl) => {
    process.env.API_URL = apiUrl;

    expect(() => createConfig({ config: {} })).toThrow('API_URL must be an https:// address');
  },
);

test('a release build takes an HTTPS address without its trailing slash', () => {
  process.env.API_URL = 'https://api.example.com/';

  expect(createConfig({ config: {} }).extra).toEqual({ apiUrl: 'https://api.example.com' });
});
