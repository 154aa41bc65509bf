import type { ApiClient, LinkPreview } from '../api/client/apiClient';
import type { ApiResult } from '../api/client/apiRequest';
import type { LinkCredential } from '../api/link';
import type { PurchaseProof } from '../api/purchases';
import { isMember } from './entitlementRules';

/** Another account that this device may join, once the user has confirmed the merge. */
export interface LinkOffer extends LinkPreview {
  readonly credential: LinkCredential;
}

export async function fetchLinkOffer(
  api: ApiClient,
  credential: LinkCredential,
): Promise<ApiResult<LinkOffer>> {
  const preview = await api.previewLink(credential);
  return preview.ok ? { ok: true, value: { ...preview.value, credential } } : preview;
}

/** Of the accounts that own `proofs`, finds one with a membership, or else one with documents. */
export async function findBestLinkOffer(
  api: ApiClient,
  proofs: readonly PurchaseProof[],
): Promise<ApiResult<LinkOffer | undefined>> {
  let lapsedOffer: LinkOffer | undefined;
  for (const proof of proofs) {
    const offer = await fetchLinkOffer(api, { kind: 'purchase', proof });
    if (!offer.ok || isMember(offer.value.entitlement)) return offer;
    if (offer.value.documentCount > 0) lapsedOffer ??= offer.value;
  }
  return { ok: true, value: lapsedOffer };
}
