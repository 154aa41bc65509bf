import type { IdentityDependencies } from '@app/core/api/client/identityStore';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LedgerAction, PaymentChoice, StoreUser } from './fakeStoreClient';

const STORE_ACCOUNT_KEY = 'fakeStoreAccount';
const ACCOUNT_SUFFIX_LENGTH = 6;

interface SheetOption<Value> {
  readonly value: Value;
  readonly label: string;
  readonly description: string;
}

const PAYMENT_OPTIONS: readonly SheetOption<PaymentChoice>[] = [
  { value: 'succeed', label: 'Succeed', description: 'The payment goes through' },
  { value: 'cancel', label: 'Cancel', description: 'The user closes the payment sheet' },
  { value: 'refuse', label: 'Refuse', description: 'The card is declined' },
  { value: 'defer', label: 'Defer', description: 'Approve it later, under Manage subscription' },
];

const RESTORE_OPTIONS: readonly SheetOption<boolean>[] = [
  { value: true, label: 'Restore', description: 'Signs in with this store account' },
];

const LEDGER_OPTIONS: readonly SheetOption<LedgerAction>[] = [
  { value: 'approve', label: 'Approve', description: 'Completes a deferred payment' },
  { value: 'renew', label: 'Renew', description: 'Starts a paid month now' },
  { value: 'expire', label: 'Expire', description: 'Ends a subscription, or refunds Lifetime' },
];

export interface OpenSheet {
  readonly title: string;
  readonly storeAccount: string;
  readonly options: readonly SheetOption<unknown>[];
  /** `label` is that of the chosen option, or undefined when the sheet is dismissed. */
  readonly closeSheet: (storeAccount: string, label?: string) => void;
}

export type SheetStore = StoreApi<OpenSheet | undefined>;

/** A `StoreUser` whose decisions a person makes by touch, in `FakeStoreSheet`. */
export function createSheetController({
  secureStorage,
  createId,
}: IdentityDependencies): StoreUser & { readonly sheetStore: SheetStore } {
  const sheetStore = createStore<OpenSheet | undefined>(() => undefined);
  const defaultAccount = `tester-${createId().slice(0, ACCOUNT_SUFFIX_LENGTH)}`;

  async function loadStoreAccount(): Promise<string> {
    return (await secureStorage.readValue(STORE_ACCOUNT_KEY)) ?? defaultAccount;
  }

  async function showSheet<Value>(
    title: string,
    options: readonly SheetOption<Value>[],
  ): Promise<Value | undefined> {
    const storeAccount = await loadStoreAccount();
    const [typedAccount, label] = await new Promise<Parameters<OpenSheet['closeSheet']>>(
      (resolve) =>
        sheetStore.setState(
          { title, storeAccount, options, closeSheet: (...answer) => resolve(answer) },
          true,
        ),
    );
    sheetStore.setState(undefined, true);
    await secureStorage.writeValue(STORE_ACCOUNT_KEY, typedAccount.trim() || storeAccount);
    return options.find((option) => option.label === label)?.value;
  }

  return {
    sheetStore,
    loadStoreAccount,
    choosePayment: async ({ displayPrice }) =>
      (await showSheet(`Fake store: pay ${displayPrice}`, PAYMENT_OPTIONS)) ?? 'cancel',
    confirmRestore: async () => (await showSheet('Fake store: restore', RESTORE_OPTIONS)) ?? false,
    chooseLedgerAction: () => showSheet('Fake store: manage', LEDGER_OPTIONS),
  };
}
