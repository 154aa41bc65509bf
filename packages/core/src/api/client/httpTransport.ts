export interface HttpRequest {
  readonly method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Relative to the server's address, with any query string. */
  readonly path: string;
  readonly headers: Readonly<Record<string, string>>;
  readonly bodyText?: string;
}

export interface HttpResponse {
  readonly status: number;
  readonly bodyText: string;
}

/**
 * Resolves to undefined after a connection failure or a timeout, in which case the server may or
 * may not have processed `request`. Never rejects.
 */
export type SendHttpRequest = (request: HttpRequest) => Promise<HttpResponse | undefined>;
