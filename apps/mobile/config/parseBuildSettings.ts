import type { LegalUrls } from '../src/services/legalUrls';

type Environment = Readonly<Record<string, string | undefined>>;

interface BuildSettings {
  /** Has no trailing slash. */
  readonly serverUrl?: string;
  readonly legalUrls?: LegalUrls;
}

function readHttpsUrl(environment: Environment, name: string): string {
  const text = environment[name] ?? '';
  if (!text.startsWith('https://') || !URL.canParse(text)) {
    throw new Error(`${name} (${text}) must be an https:// address`);
  }
  return text;
}

/**
 * Without SERVER_URL the app works offline only. With it, the app sells a subscription, for which
 * the stores require links to the terms of use and the privacy policy.
 */
export function parseBuildSettings(environment: Environment): BuildSettings {
  if (!environment.SERVER_URL) return {};
  return {
    serverUrl: readHttpsUrl(environment, 'SERVER_URL').replace(/\/+$/, ''),
    legalUrls: {
      terms: readHttpsUrl(environment, 'TERMS_URL'),
      privacy: readHttpsUrl(environment, 'PRIVACY_URL'),
    },
  };
}
