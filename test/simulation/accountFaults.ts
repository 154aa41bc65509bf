import { eraseCloudData, type FakeAccount } from '../../dev/fakes/backend/backendState';
import type { Environment, SimulatedApp } from './simulatedApp';

function copyCloudData({ entries, assets, appliedWrites, latestVersion }: FakeAccount) {
  return {
    entries: new Map(entries),
    assets: new Map(assets),
    appliedWrites: new Map(appliedWrites),
    latestVersion,
  };
}

export const MAX_FAULT_DURATION_MS = 40_000;

/** Returns the actions that change the account on the server. */
export function createAccountFaults(account: FakeAccount, storeAccount: string) {
  function purgeAccount({ backend }: Environment) {
    eraseCloudData(backend, account);
  }

  /** Takes a backup now and restores it later, so that version numbers are issued twice. */
  function restoreDatabase({ clock, random }: Environment) {
    const backup = { ...copyCloudData(account), syncEpoch: random.createId() };
    clock.startTimer(
      () => Object.assign(account, backup),
      random.getInteger(MAX_FAULT_DURATION_MS),
    );
  }

  function expireMembership({ backend: { ledger }, clock, random }: Environment) {
    ledger.expirePurchases(storeAccount);
    clock.startTimer(
      () => ledger.renewPurchases(storeAccount),
      random.getInteger(MAX_FAULT_DURATION_MS),
    );
  }

  function deleteCloudData(_environment: Environment, { session }: SimulatedApp) {
    return session.deleteCloudData();
  }

  return [purgeAccount, restoreDatabase, expireMembership, deleteCloudData];
}
