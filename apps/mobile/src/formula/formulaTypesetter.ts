import {
  MAX_LATEX_LENGTH,
  type FormulaLayout,
  type FormulaLayouts,
} from '@app/core/scene/formulaLayout';
import type { FormulaLayoutRepository } from './formulaLayoutRepository';
import type { TypesetQueue } from './typesetQueue';

/** A typical layout takes 15 kB. */
export const MAX_MEMORY_LAYOUT_COUNT = 500;

const TOO_LONG_LAYOUT: FormulaLayout = {
  kind: 'failure',
  cause: `A formula can have up to ${MAX_LATEX_LENGTH} characters. Split this one into shorter ones.`,
};

const UNAVAILABLE_LAYOUT: FormulaLayout = {
  kind: 'failure',
  cause: 'Formulas can’t be drawn just now. Reopen the document to try again.',
};

interface TypesetOptions {
  /** A draft is being typed. It bypasses the repository, whose reads queue behind its writes. */
  readonly isDraft: boolean;
}

/** Its promises always resolve: a failure is a layout that states its cause. */
export interface FormulaTypesetter {
  /** Returns a layout that is in memory, so that the first render can already draw it. */
  readonly getCachedLayout: (latex: string) => FormulaLayout | undefined;
  readonly typesetFormula: (latex: string, options?: TypesetOptions) => Promise<FormulaLayout>;
  readonly typesetFormulas: (latexSources: readonly string[]) => Promise<FormulaLayouts>;
}

interface MemoryEntry {
  readonly layout: FormulaLayout;
  isStored: boolean;
}

/** Looks for a layout in memory, then in `repository`, and only then asks `queue` for it. */
export function createFormulaTypesetter(
  queue: Pick<TypesetQueue, 'enqueueFormula' | 'moveFormulaToFront'>,
  repository: FormulaLayoutRepository,
): FormulaTypesetter {
  /** Ordered from the least to the most recently requested. */
  const memoryEntries = new Map<string, MemoryEntry>();
  const pendingEntries = new Map<string, Promise<MemoryEntry | undefined>>();

  function cacheEntry(latex: string, entry: MemoryEntry): void {
    memoryEntries.delete(latex);
    memoryEntries.set(latex, entry);
    for (const oldestLatex of memoryEntries.keys()) {
      if (memoryEntries.size <= MAX_MEMORY_LAYOUT_COUNT) break;
      memoryEntries.delete(oldestLatex);
    }
  }

  async function loadEntry(latex: string, isDraft: boolean): Promise<MemoryEntry | undefined> {
    const storedLayout = isDraft ? undefined : await repository.readLayout(latex);
    if (storedLayout) return { layout: storedLayout, isStored: true };

    const layout = await queue.enqueueFormula(latex);
    return layout && { layout, isStored: false };
  }

  async function loadEntryOnce(latex: string, isDraft: boolean): Promise<MemoryEntry | undefined> {
    if (pendingEntries.has(latex)) queue.moveFormulaToFront(latex);
    const pendingEntry = pendingEntries.get(latex) ?? loadEntry(latex, isDraft);
    pendingEntries.set(latex, pendingEntry);
    const entry = await pendingEntry;
    pendingEntries.delete(latex);
    return entry;
  }

  async function typesetFormula(
    latex: string,
    { isDraft } = { isDraft: false },
  ): Promise<FormulaLayout> {
    if (latex.length > MAX_LATEX_LENGTH) return TOO_LONG_LAYOUT;

    const entry = memoryEntries.get(latex) ?? (await loadEntryOnce(latex, isDraft));
    if (entry === undefined) return UNAVAILABLE_LAYOUT;

    cacheEntry(latex, entry);
    // A failure stays out of the repository, because a timeout may not recur after a restart.
    if (!isDraft && !entry.isStored && entry.layout.kind === 'typeset') {
      entry.isStored = true;
      void repository.writeLayout(latex, entry.layout);
    }
    return entry.layout;
  }

  return {
    getCachedLayout: (latex) => memoryEntries.get(latex)?.layout,
    typesetFormula,
    typesetFormulas: async (latexSources) => {
      const pendingPairs = latexSources.map(
        async (latex) => [latex, await typesetFormula(latex)] as const,
      );
      return new Map(await Promise.all(pendingPairs));
    },
  };
}
