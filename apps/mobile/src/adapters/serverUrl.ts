import Constants from 'expo-constants';
import * as z from 'zod';

const buildSettingsSchema = z.object({ serverUrl: z.string() });

/** Returns the address that app.config.ts embedded, or undefined for a build without a server. */
export function getServerUrl(): string | undefined {
  return buildSettingsSchema.safeParse(Constants.expoConfig?.extra).data?.serverUrl;
}
