import { createTaskQueue, type EnqueueTask } from '@app/core/common/taskQueue';
import { createRequiredContext } from '../ui/createRequiredContext';

/**
 * Queued work is skipped once its card has scrolled out of view, and touches are handled between
 * two tasks. There are two queues so that a stored thumbnail never waits for a drawing.
 */
interface ThumbnailQueues {
  readonly enqueueRead: EnqueueTask;
  readonly enqueueDrawing: EnqueueTask;
}

export function createThumbnailQueues(): ThumbnailQueues {
  return { enqueueRead: createTaskQueue(), enqueueDrawing: createTaskQueue() };
}

export const [ThumbnailQueuesContext, useThumbnailQueues] =
  createRequiredContext<ThumbnailQueues>('ThumbnailQueuesContext');
