import createConfig from '@/app.config';
import appJson from '@/app.json';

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

function getPluginOptions(pluginName) {
  return appJson.expo.plugins.find(([name]) => name === pluginName)[1];
}

test('the scene life cycle that the iOS 27 SDK requires is enabled', () => {
  expect(getPluginOptions('expo-build-properties').ios.enableSceneSupport).toBe(true);
});

test('the image picker requests no microphone permission', () => {
  expect(getPluginOptions('expo-image-picker').microphonePermission).toBe(false);
});

test('"Save Image" in the iOS share sheet has the usage text without which it ends the app', () => {
  expect(appJson.expo.ios.infoPlist.NSPhotoLibraryAddUsageDescription).toContain('Liftelier');
});
