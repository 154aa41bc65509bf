import {
  LIFETIME_PRODUCT_ID,
  productIdSchema,
  SUBSCRIPTION_PRODUCT_ID,
} from '@app/core/api/entitlement';
import type { Period, Plan, SubscriptionPlan } from '@app/core/membership/storeClient';
import {
  fetchProducts,
  isEligibleForIntroOfferIOS,
  type PricingPhaseAndroid,
  type ProductOrSubscription,
  type ProductSubscriptionIOS,
  type SubscriptionOffer,
} from 'expo-iap';
import * as z from 'zod';

const DAYS_PER_WEEK = 7;
const ISO_PERIOD_PATTERN = /^P(?:(\d+)Y|(\d+)M|(?:(\d+)W)?(?:(\d+)D)?)$/;

const periodSchema = z.object({
  unit: z.enum(['day', 'week', 'month', 'year']),
  count: z.int().positive(),
});

function parsePeriod(unit: string | null | undefined, count: number): Period | undefined {
  return periodSchema.safeParse({ unit, count }).data;
}

/** `billingPeriod` is an ISO 8601 period, such as P1M or P4W2D. A recurring phase has 0 cycles. */
function parsePhasePeriod({
  billingPeriod,
  billingCycleCount,
}: PricingPhaseAndroid): Period | undefined {
  const [, years, months, weeks = 0, days] = ISO_PERIOD_PATTERN.exec(billingPeriod) ?? [];
  const cycleCount = Math.max(billingCycleCount, 1);
  if (years) return parsePeriod('year', Number(years) * cycleCount);
  if (months) return parsePeriod('month', Number(months) * cycleCount);
  if (days) return parsePeriod('day', (Number(weeks) * DAYS_PER_WEEK + Number(days)) * cycleCount);
  return parsePeriod('week', Number(weeks) * cycleCount);
}

/** Returns undefined for an offer with a discounted phase, whose terms the screen cannot state. */
function convertGoogleOffer(offer: SubscriptionOffer): SubscriptionPlan | undefined {
  const phases = [...(offer.pricingPhasesAndroid?.pricingPhaseList ?? [])];
  const trialPhase = offer.paymentMode === 'free-trial' ? phases.shift() : undefined;
  const [paidPhase] = phases;
  const billingPeriod = paidPhase && parsePhasePeriod(paidPhase);
  if (phases.length > 1 || !billingPeriod || !offer.offerTokenAndroid) return undefined;

  return {
    productId: SUBSCRIPTION_PRODUCT_ID,
    displayPrice: paidPhase.formattedPrice,
    billingPeriod,
    trialPeriod: trialPhase && parsePhasePeriod(trialPhase),
    offerToken: offer.offerTokenAndroid,
  };
}

/** The App Store lists the introductory offer whether or not the user is eligible. */
async function findAppleTrialPeriod({
  subscriptionOffers,
  subscriptionGroupIdIOS: groupId,
}: ProductSubscriptionIOS): Promise<Period | undefined> {
  const trial = subscriptionOffers?.find(
    ({ type, paymentMode }) => type === 'introductory' && paymentMode === 'free-trial',
  );
  if (!trial?.period || !groupId || !(await isEligibleForIntroOfferIOS(groupId))) return undefined;
  return parsePeriod(trial.period.unit, trial.period.value * (trial.periodCount ?? 1));
}

async function convertProduct(product: ProductOrSubscription): Promise<Plan | undefined> {
  const { displayPrice } = product;
  if (product.platform === 'android') {
    // Google Play also returns an entry, without a price, for a product that it could not fetch.
    if ((product.productStatusAndroid ?? 'ok') !== 'ok') return undefined;
  }
  if (product.id === LIFETIME_PRODUCT_ID) return { productId: LIFETIME_PRODUCT_ID, displayPrice };
  if (product.type !== 'subs') return undefined;

  if (product.platform === 'android') {
    // Google Play lists only the offers that the user is eligible for.
    const plans = product.subscriptionOffers.flatMap((offer) => convertGoogleOffer(offer) ?? []);
    return plans.find(({ trialPeriod }) => trialPeriod !== undefined) ?? plans[0];
  }

  const billingPeriod = parsePeriod(
    product.subscriptionPeriodUnitIOS,
    Number(product.subscriptionPeriodNumberIOS),
  );
  const trialPeriod = await findAppleTrialPeriod(product);
  return (
    billingPeriod && {
      productId: SUBSCRIPTION_PRODUCT_ID,
      displayPrice,
      billingPeriod,
      trialPeriod,
    }
  );
}

/** Lists the subscription first. Rejects when the store fails or offers neither product. */
export async function fetchPlans(): Promise<Plan[]> {
  const skus = productIdSchema.options;
  const products: ProductOrSubscription[] = (await fetchProducts({ skus, type: 'all' })) ?? [];
  const plans = await Promise.all(products.map(convertProduct));
  const orderedPlans = skus.flatMap((sku) => plans.find((plan) => plan?.productId === sku) ?? []);
  if (orderedPlans.length === 0) {
    throw new Error(`The store offers none of skus (${skus.join(', ')})`);
  }
  return orderedPlans;
}
