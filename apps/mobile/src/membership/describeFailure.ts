import { formatCount } from '@app/core/common/formatCount';
import type { MembershipFailure } from '@app/core/membership/entitlementService';
import type { Report } from './useReportedAction';

const SECONDS_PER_MINUTE = 60;

const SERVER_FAILURE_REPORT: Report = {
  title: 'That didn’t work',
  message: 'There’s a problem on our side. Try again in a few minutes.',
};

const FAILURE_REPORTS: Partial<Record<MembershipFailure['code'], Report>> = {
  canceled: { title: 'Cancelled', message: 'You haven’t been charged, and nothing has changed.' },
  'payment-refused': {
    title: 'Payment refused',
    message:
      'Nothing has changed. Check your store account’s payment method, and that this device allows purchases.',
  },
  'purchase-pending': {
    title: 'Waiting for approval',
    message:
      'Your membership starts as soon as the payment is approved. You don’t need to buy it again.',
  },
  'confirmation-delayed': {
    title: 'Your purchase is safe',
    message:
      'The store accepted it, but we couldn’t confirm it yet. The app checks again when it reconnects or reopens, or when you tap Restore purchases.',
  },
  'store-unavailable': {
    title: 'Can’t reach the store',
    message: 'Check that you’re online and signed in to the store, then try again.',
  },
  'invalid-purchase': {
    title: 'Can’t confirm this purchase',
    message:
      'The store doesn’t recognise it. If you were charged, write to us from Feedback in Settings.',
  },
  'invalid-recovery-code': {
    title: 'Code not recognised',
    message: 'No account has this code. Check it, and that it’s the newest one you created.',
  },
  'membership-required': {
    title: 'Cloud sync is for members',
    message: 'Open Membership to renew yours, or to restore a purchase.',
  },
  'network-failure': {
    title: 'Can’t connect',
    message: 'Check your internet connection, then try again.',
  },
  'identity-unavailable': {
    title: 'Can’t read your account',
    message: 'This device’s secure storage isn’t responding. Restart the app, then try again.',
  },
  'account-deleted': {
    title: 'This account was deleted',
    message:
      'This device has a new account now, and still has your documents. Try again to continue.',
  },
};

export function describeFailure(failure: MembershipFailure): Report {
  if (failure.code !== 'rate-limited') {
    return FAILURE_REPORTS[failure.code] ?? SERVER_FAILURE_REPORT;
  }

  const minuteCount = Math.max(1, Math.ceil(failure.retryAfterSeconds / SECONDS_PER_MINUTE));
  return {
    title: 'Too many attempts',
    message: `Try again in ${formatCount(minuteCount, 'minute')}.`,
  };
}
