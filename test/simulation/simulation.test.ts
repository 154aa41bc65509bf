import { runSimulation } from './simulation';

const SEEDS = Array.from({ length: 40 }, (_, index) => index + 1);

test.each(SEEDS)('three devices converge and lose no edit with seed %i', async (seed) => {
  await expect(runSimulation(seed)).resolves.toBeUndefined();
});
