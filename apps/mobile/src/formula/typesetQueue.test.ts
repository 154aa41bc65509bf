import { createFakeClock } from '../../../../dev/fakes/fakeClock';
import { createTestLayout } from './test/createTestLayout';
import { createTypesetQueue, PAGE_LOAD_TIMEOUT_MS, TYPESET_TIMEOUT_MS } from './typesetQueue';

function createTestQueue() {
  const clock = createFakeClock();
  const queue = createTypesetQueue(clock);
  const sentSources: string[] = [];
  const restartPage = jest.fn();
  const disconnectPage = () => queue.setPage({ connection: undefined, restartPage });
  const connectPage = () =>
    queue.setPage({
      connection: { sendMessage: ({ latex }) => sentSources.push(latex) },
      restartPage,
    });
  const sendResponse = (latex: string) =>
    queue.handleResponse({ latex, layout: createTestLayout(latex) });
  disconnectPage();
  return {
    clock,
    sentSources,
    restartPage,
    connectPage,
    disconnectPage,
    sendResponse,
    ...queue,
  };
}

test('typesets a formula that was requested before the page was ready', async () => {
  const { enqueueFormula, connectPage, sendResponse } = createTestQueue();
  const pendingLayout = enqueueFormula('a');

  connectPage();
  sendResponse('a');

  expect(await pendingLayout).toEqual(createTestLayout('a'));
});

test('sends the latest formulas first, in the order of their requests', () => {
  const { enqueueFormula, connectPage, sendResponse, sentSources } = createTestQueue();
  ['old 1', 'old 2'].forEach(enqueueFormula);
  connectPage();
  ['new 1', 'new 2'].forEach(enqueueFormula);

  ['old 1', 'new 1', 'new 2'].forEach(sendResponse);

  expect(sentSources).toEqual(['old 1', 'new 1', 'new 2', 'old 2']);
});

test('sends a formula that is moved to the front before those that are waiting', () => {
  const { enqueueFormula, moveFormulaToFront, connectPage, sendResponse, sentSources } =
    createTestQueue();
  ['a', 'b', 'c'].forEach(enqueueFormula);
  connectPage();
  moveFormulaToFront('c');

  sendResponse('a');

  expect(sentSources).toEqual(['a', 'c']);
});

test('ignores a response to another formula', async () => {
  const { enqueueFormula, connectPage, sendResponse } = createTestQueue();
  connectPage();
  const pendingLayout = enqueueFormula('a');

  sendResponse('stale');
  sendResponse('a');

  expect(await pendingLayout).toEqual(createTestLayout('a'));
});

test('sends the active formula again after the process is killed', () => {
  const { enqueueFormula, connectPage, disconnectPage, sentSources } = createTestQueue();
  connectPage();
  enqueueFormula('a');

  disconnectPage();
  connectPage();

  expect(sentSources).toEqual(['a', 'a']);
});

test('restarts the page when a formula does not finish', async () => {
  const { enqueueFormula, connectPage, clock, restartPage } = createTestQueue();
  connectPage();
  enqueueFormula('hang');

  await clock.advanceTime(TYPESET_TIMEOUT_MS);

  expect(restartPage).toHaveBeenCalledTimes(1);
});

test('serves the waiting formulas before it retries one that timed out', async () => {
  const { enqueueFormula, connectPage, clock, sentSources } = createTestQueue();
  connectPage();
  enqueueFormula('hang');
  enqueueFormula('b');

  await clock.advanceTime(TYPESET_TIMEOUT_MS);
  connectPage();

  expect(sentSources).toEqual(['hang', 'b']);
});

test('fails a formula that times out twice', async () => {
  const { enqueueFormula, connectPage, clock } = createTestQueue();
  const pendingLayout = enqueueFormula('hang');

  connectPage();
  await clock.advanceTime(TYPESET_TIMEOUT_MS);
  connectPage();
  await clock.advanceTime(TYPESET_TIMEOUT_MS);

  expect(await pendingLayout).toEqual({
    kind: 'failure',
    cause: expect.stringContaining('too long'),
  });
});

test('resolves without a layout when the page never loads', async () => {
  const { enqueueFormula, clock } = createTestQueue();
  const pendingLayout = enqueueFormula('a');

  await clock.advanceTime(PAGE_LOAD_TIMEOUT_MS);

  expect(await pendingLayout).toBeUndefined();
});

test('does not restart an idle page', async () => {
  const { enqueueFormula, connectPage, sendResponse, clock, restartPage } = createTestQueue();
  connectPage();
  enqueueFormula('a');
  sendResponse('a');

  await clock.advanceTime(PAGE_LOAD_TIMEOUT_MS);

  expect(restartPage).not.toHaveBeenCalled();
});
