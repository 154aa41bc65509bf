import { isMember } from '@app/core/membership/entitlementRules';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LegalLinks } from '../../membership/LegalLinks';
import { useEntitlementService } from '../../membership/MembershipProvider';
import { useEntitlement } from '../../membership/useEntitlement';
import type { StackScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Benefits } from './Benefits';
import { PlanPicker } from './PlanPicker';
import { StatusHeader } from './StatusHeader';
import { SyncOffNotice } from './SyncOffNotice';
import { usePurchaseActions } from './usePurchaseActions';

export function MembershipScreen({
  navigation,
  route,
}: StackScreenProps<'Membership'>): ReactElement {
  const { checkEntitlement } = useEntitlementService();
  const { entitlement } = useEntitlement();
  const { purchase, restore, manage, overlay } = usePurchaseActions();

  useEffect(() => void checkEntitlement(), [checkEntitlement]);

  return (
    <>
      <Screen header={<ScreenHeader title="Membership" onBack={() => navigation.goBack()} />}>
        <StatusHeader isOpenedByLimit={route.params?.reason === 'document-limit'} />
        {isMember(entitlement) && !purchase.isRunning && <SyncOffNotice />}
        <Benefits />
        {entitlement.status !== 'lifetime' && (
          <PlanPicker
            entitlement={entitlement}
            isPurchasing={purchase.isRunning}
            onPurchase={purchase.startAction}
          />
        )}
        <View>
          <View style={styles.actions}>
            <Button
              label="Restore purchases"
              variant="plain"
              isBusy={restore.isRunning}
              onPress={restore.startAction}
              style={styles.action}
            />
            <Button
              label="Manage subscription"
              variant="plain"
              onPress={manage.startAction}
              style={styles.action}
            />
          </View>
          <LegalLinks />
        </View>
      </Screen>
      {overlay}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  action: { paddingHorizontal: 8 },
});
