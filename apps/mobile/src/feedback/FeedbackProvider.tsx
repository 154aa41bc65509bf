import { feedbackMessageSchema, type FeedbackMessage } from '@app/core/feedback/feedbackMessage';
import { createFeedbackQueue, type FeedbackQueue } from '@app/core/feedback/feedbackQueue';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useCloud } from '../cloud/CloudProvider';
import { useRetryTriggers } from '../cloud/useRetryTriggers';
import { useServices } from '../services/appServices';
import { createStoredValue } from '../storage/createStoredValue';
import type { Preference } from '../storage/preferenceRepository';
import { useStorage } from '../storage/StorageProvider';
import { createRequiredContext } from '../ui/createRequiredContext';

const MESSAGES_PREFERENCE: Preference<readonly FeedbackMessage[]> = {
  key: 'feedbackMessages',
  schema: feedbackMessageSchema.array(),
  defaultValue: [],
};

const [FeedbackContext, useFeedbackQueue] = createRequiredContext<FeedbackQueue>('FeedbackContext');

export { useFeedbackQueue };

/** Sends queued messages from the launch on, whether or not Settings is opened. */
export function FeedbackProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const { clock, createId } = useServices();
  const { api } = useCloud();
  const { preferences } = useStorage();
  const [queue] = useState(() => {
    const storedMessages = createStoredValue(preferences, MESSAGES_PREFERENCE);
    return createFeedbackQueue({ api, storedMessages, clock, createId });
  });

  useEffect(() => queue.startQueue(), [queue]);
  useRetryTriggers(queue.flushQueue);

  return <FeedbackContext value={queue}>{children}</FeedbackContext>;
}
