import { randomUUID } from 'node:crypto';
import { createFakeClock } from '../../../../dev/fakes/fakeClock';
import { createMemoryValue } from '../../../../dev/fakes/memoryValue';
import { NETWORK_FAILURE } from '../api/client/apiRequest';
import { createFeedbackQueue } from './feedbackQueue';

const DRAFT = { contact: 'teacher@example.com', body: 'Please add a protractor.' };
const ACCEPTED = { ok: true, value: undefined };

function startQueue(response = ACCEPTED, storedMessages = createMemoryValue([])) {
  const clock = createFakeClock();
  const sendFeedback = jest.fn().mockResolvedValue(response);
  const queue = createFeedbackQueue({
    api: { sendFeedback },
    storedMessages,
    clock,
    createId: randomUUID,
  });
  const stopQueue = queue.startQueue();

  async function addMessages(...bodies) {
    for (const body of bodies) await queue.addMessage({ ...DRAFT, body });
    await clock.advanceTime(0);
  }

  const listStates = () => queue.getState().map(({ state }) => state);
  return { queue, clock, sendFeedback, storedMessages, stopQueue, addMessages, listStates };
}

test('sends the contact and the trimmed message', async () => {
  const { addMessages, sendFeedback } = startQueue();

  await addMessages(` ${DRAFT.body}\n`);

  expect(sendFeedback.mock.calls).toEqual([[{ ...DRAFT, id: expect.any(String) }]]);
});

test('records when a message was sent', async () => {
  const { addMessages, queue, clock } = startQueue();

  await addMessages('a');

  expect(queue.getState()).toMatchObject([{ state: 'sent', sentAtMs: clock.getTimeMs() }]);
});

test('erases the contact of a sent message', async () => {
  const { addMessages, storedMessages } = startQueue();

  await addMessages('a');

  expect(storedMessages.initialValue).toMatchObject([{ contact: '' }]);
});

test('accepts 1,000 characters without a contact', async () => {
  const { queue } = startQueue();

  expect((await queue.addMessage({ contact: '', body: 'a'.repeat(1000) })).ok).toBe(true);
});

test.each([
  ['a blank message', { body: ' \n' }, { body: 'Write a message.' }],
  ['1,001 characters', { body: 'a'.repeat(1001) }, { body: 'Use at most 1000 characters.' }],
  ['a long contact', { contact: 'a'.repeat(255) }, { contact: 'Use at most 254 characters.' }],
])('refuses %s', async (_description, changes, expectedErrors) => {
  const { queue } = startQueue();

  expect((await queue.addMessage({ ...DRAFT, ...changes })).error).toEqual(expectedErrors);
});

test.each(['network-failure', 'rate-limited', 'internal-error', 'identity-unavailable'])(
  'keeps a message queued after %s',
  async (code) => {
    const { addMessages, listStates } = startQueue({ ok: false, error: { code } });

    await addMessages('a');

    expect(listStates()).toEqual(['queued']);
  },
);

test('retries after 30 seconds with the same id', async () => {
  const { addMessages, queue, clock, sendFeedback } = startQueue(NETWORK_FAILURE);
  await addMessages('a');
  const [{ id }] = queue.getState();

  await clock.advanceTime(30_000);

  expect(sendFeedback.mock.calls).toMatchObject([[{ id }], [{ id }]]);
});

test('sends the queued messages, oldest first, after a restart', async () => {
  const { addMessages, storedMessages } = startQueue(NETWORK_FAILURE);
  await addMessages('a', 'b');

  const { clock, sendFeedback } = startQueue(ACCEPTED, storedMessages);
  await clock.advanceTime(0);

  expect(sendFeedback.mock.calls).toMatchObject([[{ body: 'a' }], [{ body: 'b' }]]);
});

test('a message that the server refuses does not block the next', async () => {
  const { addMessages, sendFeedback, listStates } = startQueue();
  sendFeedback.mockResolvedValueOnce({ ok: false, error: { code: 'invalid-request' } });

  await addMessages('a', 'b');

  expect(listStates()).toEqual(['failed', 'sent']);
});

test('does not retry a removed message', async () => {
  const { addMessages, queue, sendFeedback } = startQueue(NETWORK_FAILURE);
  await addMessages('a');

  await queue.removeMessage(queue.getState()[0].id);
  await queue.flushQueue();

  expect(sendFeedback).toHaveBeenCalledTimes(1);
});

test('does not retry after it is stopped', async () => {
  const { addMessages, stopQueue, clock, sendFeedback } = startQueue(NETWORK_FAILURE);
  await addMessages('a');

  stopQueue();
  await clock.advanceTime(30_000);

  expect(sendFeedback).toHaveBeenCalledTimes(1);
});

test('does not list a message that could not be stored', async () => {
  const { queue, storedMessages } = startQueue();
  jest.spyOn(storedMessages, 'saveValue').mockRejectedValue(new Error('Disk is full'));

  await expect(queue.addMessage(DRAFT)).rejects.toThrow('Disk is full');

  expect(queue.getState()).toEqual([]);
});

test('keeps the latest three sent messages', async () => {
  const { addMessages, queue } = startQueue();

  await addMessages('a', 'b', 'c', 'd');

  expect(queue.getState().map(({ body }) => body)).toEqual(['b', 'c', 'd']);
});

test('refuses a message while 20 are unsent', async () => {
  const { addMessages, queue } = startQueue(NETWORK_FAILURE);
  await addMessages(...Array(20).fill('a'));

  expect((await queue.addMessage(DRAFT)).error.body).toMatch(/^20 messages/);
});
