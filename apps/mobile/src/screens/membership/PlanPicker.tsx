import { LIFETIME_PRODUCT_ID, type Entitlement, type ProductId } from '@app/core/api/entitlement';
import { isMember } from '@app/core/membership/entitlementRules';
import type { Plan } from '@app/core/membership/storeClient';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useEntitlementService } from '../../membership/MembershipProvider';
import { useServices } from '../../services/appServices';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { describePlan, describeTerms } from './describePlan';
import { PlanCard } from './PlanCard';

interface PlanPickerProps {
  readonly entitlement: Entitlement;
  readonly isPurchasing: boolean;
  readonly onPurchase: (plan: Plan) => void;
}

function PlanOptions({
  plans,
  entitlement,
  isPurchasing,
  onPurchase,
}: PlanPickerProps & { readonly plans: readonly Plan[] }): ReactNode {
  const { storeName } = useServices().storeClient;
  const [selectedId, setSelectedId] = useState<ProductId>();
  const isSubscribed = isMember(entitlement);
  const offeredPlans = plans.filter(
    ({ productId }) => !isSubscribed || productId === LIFETIME_PRODUCT_ID,
  );
  const selectedPlan =
    offeredPlans.find(({ productId }) => productId === selectedId) ?? offeredPlans[0];
  if (selectedPlan === undefined) return null;

  return (
    <View style={styles.column}>
      <AppText role="heading" variant="label" color="secondaryText" style={styles.text}>
        {isSubscribed ? 'Prefer to pay once?' : 'Choose a plan'}
      </AppText>
      <View role="radiogroup" aria-label="Plans" style={styles.column}>
        {offeredPlans.map((plan) => (
          <PlanCard
            key={plan.productId}
            plan={plan}
            isSelected={plan === selectedPlan}
            onSelect={() => setSelectedId(plan.productId)}
          />
        ))}
      </View>
      <Button
        label={describePlan(selectedPlan).buttonLabel}
        variant={isSubscribed ? 'secondary' : 'primary'}
        isBusy={isPurchasing}
        onPress={() => onPurchase(selectedPlan)}
        style={styles.button}
      />
      <AppText variant="caption" color="secondaryText" style={styles.text}>
        {describeTerms(selectedPlan, storeName)}
        {isSubscribed &&
          ' Buying Lifetime doesn’t end your subscription: cancel that under Manage subscription.'}
      </AppText>
    </View>
  );
}

/** The store's plans, with the purchase button and the terms of the selected one. */
export function PlanPicker(props: PlanPickerProps): ReactElement {
  const { colors } = useTheme();
  const { loadPlans } = useEntitlementService();
  // The key includes the status, because a purchase ends the eligibility for a trial.
  const {
    data: plans,
    isFetching,
    refetch,
  } = useQuery({ queryKey: ['plans', props.entitlement.status], queryFn: loadPlans });

  // A busy Lifetime button would suggest to a new subscriber that a second purchase had started.
  if (isFetching || (props.isPurchasing && isMember(props.entitlement))) {
    return (
      <ActivityIndicator aria-label="Please wait" color={colors.accent} style={styles.progress} />
    );
  }
  if (plans?.ok) return <PlanOptions {...props} plans={plans.value} />;
  return (
    <Notice
      tone="error"
      message="Can’t load the plans. Check that you’re online and signed in to the store."
      action={{ label: 'Try again', onPress: () => void refetch() }}
    />
  );
}

const styles = StyleSheet.create({
  column: { gap: 8 },
  text: { paddingHorizontal: 4 },
  button: { minHeight: 52, marginTop: 4 },
  progress: { padding: 48 },
});
