import type { ConfigContext, ExpoConfig } from 'expo/config';
import { z } from 'zod';

/** Adds the server address to app.json. The build fails without an HTTPS address, so no release sends tokens in clear text. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = z.url({ protocol: /^https$/ }).safeParse(process.env.API_URL);
  if (!apiUrl.success) {
    throw new Error(`API_URL must be an https:// address; received "${process.env.API_URL ?? ''}".`);
  }
  return { ...config, extra: { ...config.extra, apiUrl: apiUrl.data.replace(/\/+$/, '') } };
}
