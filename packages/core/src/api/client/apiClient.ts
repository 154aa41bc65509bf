import * as z from 'zod';
import type { Feedback } from '../feedback';
import { linkPreviewSchema, type LinkCredential } from '../link';
import { purchaseResponseSchema, type PurchaseProof, type PurchaseResponse } from '../purchases';
import { recoveryCodeResponseSchema } from '../recoveryCode';
import type { ApiResult, SendApiRequest } from './apiRequest';

export type LinkPreview = z.infer<typeof linkPreviewSchema>;

/** The routes that belong to neither `AccountSession` nor `CloudStorage`. No function rejects. */
export interface ApiClient {
  readonly submitPurchase: (proof: PurchaseProof) => Promise<ApiResult<PurchaseResponse>>;
  readonly previewLink: (credential: LinkCredential) => Promise<ApiResult<LinkPreview>>;
  /** Invalidates the account's previous code. */
  readonly createRecoveryCode: () => Promise<ApiResult<{ readonly recoveryCode: string }>>;
  readonly sendFeedback: (feedback: Feedback) => Promise<ApiResult<unknown>>;
}

export function createApiClient(sendRequest: SendApiRequest): ApiClient {
  const method = 'POST';
  return {
    submitPurchase: (body) =>
      sendRequest({ method, path: '/v1/purchases', body, responseSchema: purchaseResponseSchema }),
    previewLink: (body) =>
      sendRequest({ method, path: '/v1/link/preview', body, responseSchema: linkPreviewSchema }),
    createRecoveryCode: () =>
      sendRequest({
        method,
        path: '/v1/account/recovery-code',
        responseSchema: recoveryCodeResponseSchema,
      }),
    sendFeedback: (body) =>
      sendRequest({
        method,
        path: '/v1/feedback',
        body,
        successStatus: 202,
        responseSchema: z.unknown(),
      }),
  };
}
