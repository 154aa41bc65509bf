/** A page posts this once its listener is installed. Every other message is JSON. */
export const READY_MESSAGE = 'ready';
