import { AppStoreServerAPIClient, Environment } from '@apple/app-store-server-library';
import { STORE_TIMEOUT_MS } from '../storeVerifier';

/** The library's other environments accept unsigned data. */
export type SignedEnvironment = Environment.PRODUCTION | Environment.SANDBOX;

export const APP_STORE_API_URLS: Readonly<Record<SignedEnvironment, string>> = {
  [Environment.PRODUCTION]: 'https://api.storekit.apple.com',
  [Environment.SANDBOX]: 'https://api.storekit-sandbox.apple.com',
};

export interface AppStoreSettings {
  readonly bundleId: string;
  readonly appAppleId: number;
  readonly issuerId: string;
  readonly keyId: string;
  /** The In-App Purchase key in PEM format. */
  readonly privateKey: string;
  readonly rootCertificates: Buffer[];
  /** Whether to check certificates for revocation (OCSP) and against the current time. */
  readonly hasOnlineChecks: boolean;
  readonly apiUrls: Readonly<Record<SignedEnvironment, string>>;
}

type LibraryResponse = Awaited<ReturnType<AppStoreServerAPIClient['makeFetchRequest']>>;

/** Adds a timeout and a configurable address, which the library's client lacks. */
export class AppStoreClient extends AppStoreServerAPIClient {
  private readonly apiUrl: string;

  constructor(settings: AppStoreSettings, environment: SignedEnvironment) {
    super(settings.privateKey, settings.keyId, settings.issuerId, settings.bundleId, environment);
    this.apiUrl = settings.apiUrls[environment];
  }

  protected override async makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | undefined,
    headers: Record<string, string>,
  ): Promise<LibraryResponse> {
    const signal = AbortSignal.timeout(STORE_TIMEOUT_MS);
    const url = `${this.apiUrl}${path}?${query.toString()}`;
    // The library declares node-fetch's Response, and reads only these members of it.
    const response: Pick<LibraryResponse, 'ok' | 'status' | 'json'> = await fetch(url, {
      method,
      body,
      headers,
      signal,
    });
    return response as LibraryResponse;
  }
}
