import type { CancelTimer, Clock } from '@app/core/common/clock';
import type { FormulaLayout } from '@app/core/scene/formulaLayout';
import type { TypesetRequest, TypesetResponse } from '../../webview/formula/messages';
import type { PageControls } from '../webview/usePageConnection';

export const TYPESET_TIMEOUT_MS = 4000;
export const PAGE_LOAD_TIMEOUT_MS = 30_000;

/** One attempt can fail through no fault of the formula, as when the OS suspends the app. */
const MAX_ATTEMPT_COUNT = 2;

const UNFINISHED_LAYOUT: FormulaLayout = {
  kind: 'failure',
  cause: 'This formula takes too long to draw. Try a simpler one.',
};

interface QueuedFormula {
  readonly latex: string;
  readonly resolve: (layout: FormulaLayout | undefined) => void;
  attemptCount: number;
}

export interface TypesetQueue {
  /** Resolves to undefined if the page does not load. */
  readonly enqueueFormula: (latex: string) => Promise<FormulaLayout | undefined>;
  /** Orders a formula that is waiting as if it had just been enqueued. */
  readonly moveFormulaToFront: (latex: string) => void;
  /** Call whenever the page connects or disconnects. */
  readonly setPage: (page: PageControls<TypesetRequest>) => void;
  readonly handleResponse: (response: TypesetResponse) => void;
}

/**
 * Sends one formula at a time, so that a hang or a crash is attributed to the formula at fault.
 * Formulas that arrive between two sends keep their order, and go before all earlier ones: the
 * latest requests come from what the user is typing or has scrolled to.
 */
export function createTypesetQueue(clock: Clock): TypesetQueue {
  const waitingFormulas: QueuedFormula[] = [];
  let insertionIndex = 0;
  let activeFormula: QueuedFormula | undefined;
  let page: PageControls<TypesetRequest> | undefined;
  let cancelTimeout: CancelTimer | undefined;

  function insertFormula(formula: QueuedFormula): void {
    waitingFormulas.splice(insertionIndex, 0, formula);
    insertionIndex += 1;
  }

  function moveFormulaToFront(latex: string): void {
    const index = waitingFormulas.findIndex((formula) => formula.latex === latex);
    if (index >= insertionIndex) waitingFormulas.splice(index, 1).forEach(insertFormula);
  }

  function sendNextFormula(): void {
    cancelTimeout?.();
    cancelTimeout = undefined;
    activeFormula = page?.connection && waitingFormulas.shift();

    if (activeFormula) {
      insertionIndex = 0;
      activeFormula.attemptCount += 1;
      cancelTimeout = clock.startTimer(restartPage, TYPESET_TIMEOUT_MS);
      page?.connection?.sendMessage({ latex: activeFormula.latex });
    } else if (waitingFormulas.length > 0) {
      cancelTimeout = clock.startTimer(handleLoadTimeout, PAGE_LOAD_TIMEOUT_MS);
    }
  }

  function setPage(nextPage: PageControls<TypesetRequest> | undefined): void {
    page = nextPage;
    if (activeFormula?.attemptCount === MAX_ATTEMPT_COUNT) activeFormula.resolve(UNFINISHED_LAYOUT);
    else if (activeFormula) waitingFormulas.push(activeFormula);
    sendNextFormula();
  }

  function restartPage(): void {
    setPage(page && { ...page, connection: undefined });
    page?.restartPage();
  }

  function handleLoadTimeout(): void {
    for (const formula of waitingFormulas.splice(0)) formula.resolve(undefined);
    restartPage();
  }

  return {
    setPage,
    moveFormulaToFront,
    enqueueFormula: (latex) =>
      new Promise((resolve) => {
        insertFormula({ latex, resolve, attemptCount: 0 });
        const isIdle = cancelTimeout === undefined;
        if (isIdle) sendNextFormula();
      }),
    handleResponse: ({ latex, layout }) => {
      if (activeFormula?.latex !== latex) return;
      activeFormula.resolve(layout);
      sendNextFormula();
    },
  };
}
