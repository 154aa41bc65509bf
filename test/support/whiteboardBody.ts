import { EMPTY_BODIES } from '@app/core/document/documentBody';

export function createWhiteboardBody(items = []) {
  const { whiteboard } = EMPTY_BODIES;
  return { ...whiteboard, content: { ...whiteboard.content, items } };
}
