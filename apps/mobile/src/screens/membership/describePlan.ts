import { LIFETIME_PRODUCT_ID } from '@app/core/api/entitlement';
import type { StoreName } from '@app/core/api/purchases';
import { formatCount } from '@app/core/common/formatCount';
import type { Period, Plan } from '@app/core/membership/storeClient';

const STORE_ACCOUNT_NAMES: Readonly<Record<StoreName, string>> = {
  apple: 'Apple Account',
  google: 'Google Play account',
};

interface PlanTexts {
  readonly name: string;
  readonly price: string;
  readonly summary: string;
  readonly buttonLabel: string;
}

/** Returns "month" or "3 months". */
function formatInterval({ unit, count }: Period): string {
  return count === 1 ? unit : formatCount(count, unit);
}

export function describePlan(plan: Plan): PlanTexts {
  const { displayPrice } = plan;
  if (plan.productId === LIFETIME_PRODUCT_ID) {
    return {
      name: 'Lifetime',
      price: displayPrice,
      summary: 'Pay once',
      buttonLabel: `Buy for ${displayPrice}`,
    };
  }

  const { billingPeriod, trialPeriod } = plan;
  const price = `${displayPrice} / ${formatInterval(billingPeriod)}`;
  return {
    name: 'Subscription',
    price,
    summary: trialPeriod
      ? `Free for ${formatCount(trialPeriod.count, trialPeriod.unit)}`
      : 'Cancel at any time',
    buttonLabel: trialPeriod ? 'Start free trial' : `Subscribe for ${price}`,
  };
}

/** The billing and renewal terms that the stores require beside the purchase button. */
export function describeTerms(plan: Plan, storeName: StoreName): string {
  const charge = `${plan.displayPrice} is charged to your ${STORE_ACCOUNT_NAMES[storeName]}`;
  if (plan.productId === LIFETIME_PRODUCT_ID) return `${charge} once. Nothing renews.`;

  const { billingPeriod, trialPeriod } = plan;
  const interval = formatInterval(billingPeriod);
  const billing = trialPeriod
    ? `After the ${trialPeriod.count}-${trialPeriod.unit} free trial, ${charge} every ${interval}.`
    : `${charge} now and every ${interval}.`;
  const currentPeriod = trialPeriod ? 'trial or current period' : 'current period';
  return `${billing} The subscription renews automatically unless you cancel it, under Manage subscription, at least 24 hours before the ${currentPeriod} ends.`;
}
