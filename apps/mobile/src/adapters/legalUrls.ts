import Constants from 'expo-constants';
import { legalUrlsSchema, type LegalUrls } from '../services/legalUrls';

/** Returns the addresses that app.config.ts embedded, or undefined for a build without a server. */
export function getLegalUrls(): LegalUrls | undefined {
  return legalUrlsSchema.safeParse(Constants.expoConfig?.extra?.legalUrls).data;
}
