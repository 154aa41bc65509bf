import { parseJson } from '@app/core/common/parseJson';
import {
  formulaLayoutSchema,
  type FormulaLayout,
  type TypesetLayout,
} from '@app/core/scene/formulaLayout';
import type { CacheRepository } from '../storage/cacheRepository';

export interface FormulaLayoutRepository {
  /** Resolves to undefined when `latex` has no readable entry. */
  readonly readLayout: (latex: string) => Promise<FormulaLayout | undefined>;
  readonly writeLayout: (latex: string, layout: TypesetLayout) => Promise<void>;
}

interface ReadBatch {
  readonly keys: string[];
  readonly pendingEntries: Promise<ReadonlyMap<string, string>>;
}

/** Keys include `converterVersion`, so an update to the converter invalidates every layout. */
export function createFormulaLayoutRepository(
  cache: Pick<CacheRepository, 'readEntries' | 'writeEntry'>,
  converterVersion: string,
): FormulaLayoutRepository {
  let openBatch: ReadBatch | undefined;

  function getKey(latex: string): string {
    return `formula:${converterVersion}:${latex}`;
  }

  /** The reads of one tick share a query, so that a screen's formulas appear in one render. */
  function createBatch(): ReadBatch {
    const keys: string[] = [];
    const pendingEntries = Promise.resolve().then(() => {
      openBatch = undefined;
      return cache.readEntries(keys);
    });
    return { keys, pendingEntries };
  }

  return {
    readLayout: async (latex) => {
      const key = getKey(latex);
      openBatch ??= createBatch();
      openBatch.keys.push(key);
      const text = (await openBatch.pendingEntries).get(key);
      return text === undefined ? undefined : formulaLayoutSchema.safeParse(parseJson(text)).data;
    },
    writeLayout: (latex, layout) => cache.writeEntry(getKey(latex), JSON.stringify(layout)),
  };
}
