import type { ConfigContext, ExpoConfig } from 'expo/config';
import { z } from 'zod';

function parseHttpsUrl(variableName: string, value = ''): string {
  if (!z.url({ protocol: /^https$/ }).safeParse(value).success) {
    throw new Error(`${variableName} must be an https:// address; received "${value}".`);
  }
  return value.trim();
}

/** Adds the build's settings to app.json. Requiring HTTPS keeps a release from sending tokens in clear text. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = parseHttpsUrl('API_URL', process.env.API_URL).replace(/\/+$/, '');
  // Both stores refuse an app without this link.
  const privacyPolicyUrl = parseHttpsUrl('PRIVACY_POLICY_URL', process.env.PRIVACY_POLICY_URL);
  return { ...config, extra: { ...config.extra, apiUrl, privacyPolicyUrl } };
}
