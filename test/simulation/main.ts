import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

const MAX_WORKER_COUNT = 8;
const SEED_TIMEOUT_MS = 120_000;
const SEEDS_PER_PROGRESS_LINE = 1000;

function parsePositiveInteger(name: string, text: string) {
  if (/^[1-9]\d{0,8}$/.test(text)) return Number(text);
  throw new RangeError(`--${name} (${text}) must be an integer from 1 to 999999999`);
}

async function main() {
  const { values } = parseArgs({
    options: {
      seeds: { type: 'string', default: '1000' },
      'first-seed': { type: 'string', default: '1' },
    },
  });
  const seedCount = parsePositiveInteger('seeds', values.seeds);
  const firstSeed = parsePositiveInteger('first-seed', values['first-seed']);
  let startedCount = 0;
  let failedCount = 0;

  async function runWorker() {
    const worker = fork(join(__dirname, 'worker.ts'));
    try {
      while (startedCount < seedCount) {
        const seed = firstSeed + startedCount;
        startedCount += 1;
        if (startedCount % SEEDS_PER_PROGRESS_LINE === 0) console.log(`Running seed ${seed}`);

        worker.send(seed);
        const signal = AbortSignal.timeout(SEED_TIMEOUT_MS);
        const [failure] = await once(worker, 'message', { signal }).catch(() => {
          throw new Error(`Seed ${seed} did not finish within ${SEED_TIMEOUT_MS} ms`);
        });
        if (failure === '') continue;

        failedCount += 1;
        console.log(`Seed ${seed}: ${failure}`);
      }
    } finally {
      worker.kill();
    }
  }

  const workerCount = Math.min(availableParallelism(), MAX_WORKER_COUNT, seedCount);
  await Promise.all(Array.from({ length: workerCount }, runWorker));
  console.log(`${seedCount - failedCount} passed, ${failedCount} failed`);
  process.exitCode = failedCount === 0 ? 0 : 1;
}

main().catch((error) => {
  console.error(error.message);
  process.exitCode = 2;
});
