import type { Example } from '@app/core/examples/example';
import type { Size } from '@app/core/math/viewport';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Dimensions } from 'react-native';
import { createDocumentSession, type DocumentSession } from '../../documents/documentSession';
import { useServices } from '../../services/appServices';

interface ExampleSession {
  readonly session: DocumentSession;
  /** Fits the example to the first size that it is given. After that, the view is the user's. */
  readonly handleCanvasSize: (size: Size) => void;
}

async function skipSave(): Promise<void> {}

/** Opens `example` in a session that stores nothing. */
export function useExampleSession({ buildBody }: Example): ExampleSession {
  const { clock } = useServices();
  const [session] = useState(() =>
    createDocumentSession(buildBody(Dimensions.get('window')), skipSave, clock),
  );
  const isFittedRef = useRef(false);

  // Stops the store's autosave timer, which would outlive the screen.
  useEffect(() => () => void session.store.flushSave(), [session]);

  const handleCanvasSize = useCallback(
    (size: Size) => {
      if (isFittedRef.current) return;
      isFittedRef.current = true;
      const { content, view } = buildBody(size);
      session.store.setView(view);
      session.store.resetContent(content);
    },
    [buildBody, session],
  );

  return { session, handleCanvasSize };
}
