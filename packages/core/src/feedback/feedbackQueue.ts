import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../api/client/apiClient';
import type { Clock } from '../common/clock';
import type { CreateId } from '../common/id';
import type { Result } from '../common/result';
import type { StoredValue } from '../common/storedValue';
import { createTaskQueue } from '../common/taskQueue';
import type { ReadonlyStore } from '../editor/editorStore';
import { createSyncScheduler, type RunOutcome } from '../sync/syncScheduler';
import {
  parseFeedbackDraft,
  type DraftErrors,
  type FeedbackDraft,
  type FeedbackMessage,
} from './feedbackMessage';

const MAX_UNSENT_MESSAGE_COUNT = 20;
const MAX_SENT_MESSAGE_COUNT = 3;
const QUEUE_FULL_MESSAGE = `${MAX_UNSENT_MESSAGE_COUNT} messages haven’t been sent yet. Connect to the internet, or remove one.`;

/** Oldest first. */
type MessageList = readonly FeedbackMessage[];

/** `addMessage` and `removeMessage` reject, with the state unchanged, when storage fails. */
export interface FeedbackQueue extends ReadonlyStore<MessageList> {
  /** Sends now and retries with backoff, until the returned function is called. */
  readonly startQueue: () => () => void;
  /** Sends now and resets the backoff. Never rejects. */
  readonly flushQueue: () => Promise<void>;
  /** Resolves once the message is stored, without waiting for the network. */
  readonly addMessage: (draft: FeedbackDraft) => Promise<Result<FeedbackDraft, DraftErrors>>;
  readonly removeMessage: (messageId: string) => Promise<void>;
}

interface FeedbackDependencies {
  readonly api: Pick<ApiClient, 'sendFeedback'>;
  readonly storedMessages: StoredValue<MessageList>;
  readonly clock: Clock;
  readonly createId: CreateId;
}

function pruneSentMessages(messages: MessageList): MessageList {
  const oldMessages = messages
    .filter(({ state }) => state === 'sent')
    .slice(0, -MAX_SENT_MESSAGE_COUNT);
  return messages.filter((message) => !oldMessages.includes(message));
}

export function createFeedbackQueue({
  api,
  storedMessages,
  clock,
  createId,
}: FeedbackDependencies): FeedbackQueue {
  const { setState, ...store } = createStore(() => storedMessages.initialValue);
  const enqueueWrite = createTaskQueue();
  let isStarted = false;

  function updateMessages(update: (messages: MessageList) => MessageList): Promise<void> {
    return enqueueWrite(async () => {
      const messages = pruneSentMessages(update(store.getState()));
      await storedMessages.saveValue(messages);
      setState(messages, true);
    });
  }

  function updateMessage(messageId: string, changes: Partial<FeedbackMessage>): Promise<void> {
    return updateMessages((messages) =>
      messages.map((message) => (message.id === messageId ? { ...message, ...changes } : message)),
    );
  }

  /** The server deduplicates by `id`, so sending again after a lost response is safe. */
  async function sendQueuedMessages(): Promise<RunOutcome> {
    while (isStarted) {
      const message = store.getState().find(({ state }) => state === 'queued');
      if (message === undefined) break;

      const { id, contact, body } = message;
      const result = await api.sendFeedback({ id, contact, body });
      if (result.ok) {
        // Erasing `contact` leaves the form's saved contact, which the user can remove, as the only copy.
        await updateMessage(id, { state: 'sent', sentAtMs: clock.getTimeMs(), contact: '' });
      } else if (result.error.code === 'invalid-request') {
        await updateMessage(id, { state: 'failed' });
      } else {
        return 'failed';
      }
    }
    return 'stopped';
  }

  const scheduler = createSyncScheduler(clock, createTaskQueue(), () =>
    sendQueuedMessages().catch(() => 'failed'),
  );

  async function addMessage(draft: FeedbackDraft): Promise<Result<FeedbackDraft, DraftErrors>> {
    const parsedDraft = parseFeedbackDraft(draft);
    if (!parsedDraft.ok) return parsedDraft;

    const unsentCount = store.getState().filter(({ state }) => state !== 'sent').length;
    if (unsentCount >= MAX_UNSENT_MESSAGE_COUNT) {
      return { ok: false, error: { body: QUEUE_FULL_MESSAGE } };
    }

    const message: FeedbackMessage = {
      ...parsedDraft.value,
      id: createId(),
      state: 'queued',
      sentAtMs: null,
    };
    await updateMessages((messages) => [...messages, message]);
    void scheduler.requestRun();
    return parsedDraft;
  }

  function setStarted(newIsStarted: boolean): void {
    isStarted = newIsStarted;
    // While `isStarted` is false, the run ends at once and cancels the retry timer.
    void scheduler.requestRun();
  }

  return {
    ...store,
    startQueue: () => {
      setStarted(true);
      return () => setStarted(false);
    },
    flushQueue: scheduler.requestRun,
    addMessage,
    removeMessage: (messageId) =>
      updateMessages((messages) => messages.filter(({ id }) => id !== messageId)),
  };
}
