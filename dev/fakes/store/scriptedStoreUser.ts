import type { LedgerAction, PaymentChoice, StoreUser } from './fakeStoreClient';

export interface ScriptedStoreUser extends StoreUser {
  /** A test assigns to these before it opens the sheet that they answer. */
  readonly answers: { storeAccount: string; payment: PaymentChoice; ledgerAction?: LedgerAction };
}

/** A `StoreUser` for tests, which answers each sheet at once. */
export function createScriptedStoreUser(): ScriptedStoreUser {
  const answers: ScriptedStoreUser['answers'] = {
    storeAccount: 'scripted-user',
    payment: 'succeed',
  };
  return {
    answers,
    loadStoreAccount: () => Promise.resolve(answers.storeAccount),
    choosePayment: () => Promise.resolve(answers.payment),
    confirmRestore: () => Promise.resolve(true),
    chooseLedgerAction: () => Promise.resolve(answers.ledgerAction),
  };
}
