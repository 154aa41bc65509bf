import { createFakeClock } from '../../../../dev/fakes/fakeClock';
import { createTaskQueue } from '../common/taskQueue';
import { createSyncScheduler, type RunOutcome } from './syncScheduler';

/** The last of `outcomes` repeats. */
async function startScheduler(...outcomes: RunOutcome[]) {
  const clock = createFakeClock(0);
  const runSeconds: number[] = [];
  const scheduler = createSyncScheduler(clock, createTaskQueue(), async () => {
    runSeconds.push(clock.getTimeMs() / 1000);
    return outcomes[Math.min(runSeconds.length, outcomes.length) - 1];
  });
  await scheduler.requestRun();
  return { clock, scheduler, runSeconds };
}

test('retries after 30 s, 2 min and then every 10 min', async () => {
  const { clock, runSeconds } = await startScheduler('failed');

  await clock.advanceTime(1_400_000);

  expect(runSeconds).toEqual([0, 30, 150, 750, 1350]);
});

test('a requested run resets the backoff', async () => {
  const { clock, scheduler, runSeconds } = await startScheduler('failed');
  await clock.advanceTime(200_000);

  await scheduler.requestRun();
  await clock.advanceTime(30_000);

  expect(runSeconds).toEqual([0, 30, 150, 200, 230]);
});

test('a completed run resets the backoff', async () => {
  const { clock, runSeconds } = await startScheduler('failed', 'failed', 'completed', 'failed');

  await clock.advanceTime(210_000);

  expect(runSeconds).toEqual([0, 30, 150, 180, 210]);
});

test('a scheduled run does not shorten the backoff', async () => {
  const { clock, scheduler, runSeconds } = await startScheduler('failed');

  scheduler.scheduleRun(1000);
  await clock.advanceTime(29_000);

  expect(runSeconds).toEqual([0]);
});

test('repeated scheduling does not postpone a run', async () => {
  const { clock, scheduler, runSeconds } = await startScheduler('completed');
  scheduler.scheduleRun(10_000);
  await clock.advanceTime(9000);

  scheduler.scheduleRun(10_000);
  await clock.advanceTime(20_000);

  expect(runSeconds).toEqual([0, 10]);
});

test('simultaneous requests share one run', async () => {
  const { scheduler, runSeconds } = await startScheduler('stopped');

  await Promise.all([scheduler.requestRun(), scheduler.requestRun()]);

  expect(runSeconds).toHaveLength(2);
});
