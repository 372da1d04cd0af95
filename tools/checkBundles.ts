import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import testLogins from '../dev/testLogins.json';

const OUTPUT_DIRECTORY = path.resolve('frontend/dist');
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/?dev\/|__tests__|node_modules\/react-native-web\//;

function exportBundles(): void {
  // Without --no-bytecode the export needs the Hermes compiler, which has no build for Linux on Arm.
  // A release also gives that compiler unminified code.
  execFileSync(
    'npx',
    ['expo', 'export', '--no-bytecode', '--no-minify', '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    {
      cwd: 'frontend',
      env: {
        ...process.env,
        API_URL: 'https://api.example.com',
        PRIVACY_POLICY_URL: 'https://example.com/privacy',
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function readBundleFile(platform: string, extension: string): string {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith(extension));
  if (!fileName) {
    throw new Error(`${directory} contains no ${extension} file.`);
  }
  return readFileSync(path.join(directory, fileName), 'utf8');
}

function checkBundle(platform: string): void {
  const code = readBundleFile(platform, '.js');
  const { sources }: { sources: string[] } = JSON.parse(readBundleFile(platform, '.map'));
  const findings = [
    ...sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    ...Object.values(testLogins).filter((phone) => code.includes(phone)),
  ];
  if (findings.length > 0) {
    throw new Error(`The ${platform} bundle contains development material: ${findings.join(', ')}`);
  }
  console.log(
    `${platform}: ${sources.length} modules, ${(code.length / 1e6).toFixed(1)} MB, nothing from dev/`,
  );
}

exportBundles();
PLATFORMS.forEach(checkBundle);
