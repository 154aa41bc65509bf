import type { Size } from '@app/core/math/viewport';
import { createContext } from 'react';

/** Receives the size of the editor's canvas, so that a shared picture shows what the user sees. */
export const CanvasSizeListenerContext = createContext<(size: Size) => void>(() => undefined);
