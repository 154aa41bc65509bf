import {
  getEffectiveEntitlement,
  getGracePeriodEndMs,
  type CachedEntitlement,
} from '@app/core/membership/cachedEntitlement';
import { FREE_DOCUMENT_LIMIT } from '@app/core/membership/documentLimit';
import { CLOUD_RETENTION_MS } from '@app/core/membership/entitlementRules';
import { format } from 'date-fns/format';
import type { Report } from './useReportedAction';

const FREE_REPORT: Report = {
  title: 'Free plan',
  message: `Every tool, and up to ${FREE_DOCUMENT_LIMIT} documents on this device.`,
};
const LIFETIME_REPORT: Report = {
  title: 'Lifetime member',
  message: 'Your membership never expires.',
};

function formatDate(timeMs: number): string {
  return format(timeMs, 'd MMMM yyyy');
}

function describeLapse(expiryMs: number, nowMs: number): Report {
  const purgeTimeMs = expiryMs + CLOUD_RETENTION_MS;
  const retention =
    nowMs < purgeTimeMs ? ` Cloud copies are kept until ${formatDate(purgeTimeMs)}.` : '';
  return {
    title: 'Membership expired',
    message: `It ended on ${formatDate(expiryMs)}. You can still edit every document on this device.${retention}`,
  };
}

export function describeStatus(cache: CachedEntitlement | null, nowMs: number): Report {
  if (cache === null) return FREE_REPORT;
  const { status, expiresAt } = cache.entitlement;
  if (expiresAt === null) return status === 'lifetime' ? LIFETIME_REPORT : FREE_REPORT;

  const expiryMs = Date.parse(expiresAt);
  if (status === 'expired') return describeLapse(expiryMs, nowMs);
  if (getEffectiveEntitlement(cache, nowMs).status === 'expired') {
    return {
      title: 'Membership expired',
      message: `The renewal due on ${formatDate(expiryMs)} couldn’t be confirmed. Connect to the internet to check it.`,
    };
  }

  const title = status === 'trial' ? 'Free trial' : 'Member';
  if (nowMs > expiryMs) {
    const deadline = formatDate(getGracePeriodEndMs(cache));
    return {
      title,
      message: `Connect to the internet before ${deadline} to confirm your renewal.`,
    };
  }
  const message =
    status === 'trial'
      ? `Ends on ${formatDate(expiryMs)}. Your subscription starts then, unless it’s cancelled.`
      : `Active until ${formatDate(expiryMs)}. It renews then, unless it’s cancelled.`;
  return { title, message };
}
