import type { HttpResponse, SendHttpRequest } from '@app/core/api/client/httpTransport';
import type { Clock } from '@app/core/common/clock';
import type { SqlConnection } from '@app/mobile/src/services/sqlConnection';
import type { Random } from './random';

export interface FaultContext {
  readonly random: Random;
  readonly clock: Clock;
  /** The probability of each kind of fault in one call. Zero while the devices converge. */
  readonly rates: { network: number; storageDelay: number; storageFailure: number };
}

const MAX_LATENCY_MS = 400;
const MAX_SLOW_LATENCY_MS = 7000;
const MAX_DUPLICATE_DELAY_MS = 40_000;
const MAX_STORAGE_DELAY_MS = 1500;

/** A timeout, a captive portal, and a proxy that refuses or fails. */
const FAULTY_RESPONSES: (HttpResponse | undefined)[] = [
  undefined,
  { status: 200, bodyText: '<html>Sign in to this network</html>' },
  { status: 403, bodyText: 'Forbidden' },
  { status: 502, bodyText: 'Bad Gateway' },
];

export function waitForDelay(clock: Clock, delayMs: number) {
  return new Promise<void>((resolve) => clock.startTimer(resolve, delayMs));
}

/** Delays, drops and duplicates requests, and loses responses. */
export function createFaultyTransport(
  sendHttpRequest: SendHttpRequest,
  { random, clock, rates }: FaultContext,
): SendHttpRequest {
  const hasFault = () => random.getBoolean(rates.network);
  const waitForLatency = () =>
    waitForDelay(clock, random.getInteger(hasFault() ? MAX_SLOW_LATENCY_MS : MAX_LATENCY_MS));

  return async (request) => {
    if (rates.network === 0) return sendHttpRequest(request);

    if (hasFault()) {
      clock.startTimer(() => sendHttpRequest(request), random.getInteger(MAX_DUPLICATE_DELAY_MS));
    }
    await waitForLatency();
    if (hasFault()) return random.pickItem(FAULTY_RESPONSES);

    const response = await sendHttpRequest(request);
    await waitForLatency();
    return hasFault() ? random.pickItem(FAULTY_RESPONSES) : response;
  };
}

/** Delays and fails calls. After the app has been killed, a call never runs and never settles. */
export function createFaultyConnection(
  connection: SqlConnection,
  { random, clock, rates }: FaultContext,
  isKilled: () => boolean,
): SqlConnection {
  async function runCall<Value>(sql: string, call: () => Promise<Value>): Promise<Value> {
    if (random.getBoolean(rates.storageDelay)) {
      await waitForDelay(clock, random.getInteger(MAX_STORAGE_DELAY_MS));
    }
    if (isKilled()) return new Promise(() => undefined);
    if (sql !== 'ROLLBACK' && random.getBoolean(rates.storageFailure)) throw new StorageFault();
    return call();
  }

  return {
    executeScript: (sql) => runCall(sql, () => connection.executeScript(sql)),
    runStatement: (sql, values) => runCall(sql, () => connection.runStatement(sql, values)),
    queryRows: (sql, values) => runCall(sql, () => connection.queryRows(sql, values)),
  };
}

export class StorageFault extends Error {}
