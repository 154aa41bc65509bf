import { parseJson } from '../common/parseJson';
import type { DocumentSnapshot } from './syncRepository';

type ComparedFields = Pick<DocumentSnapshot, 'title' | 'bodyText'>;

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function areJsonValuesEqual(a: unknown, b: unknown): boolean {
  if (!isObject(a) || !isObject(b)) return a === b;

  const keys = Object.keys(a);
  return (
    Array.isArray(a) === Array.isArray(b) &&
    keys.length === Object.keys(b).length &&
    keys.every((key) => areJsonValuesEqual(a[key], b[key]))
  );
}

/** Ignores the view, which is not an edit, and the order of keys, which parsing can change. */
export function hasEqualContent(a: ComparedFields, b: ComparedFields): boolean {
  if (a.title !== b.title) return false;
  if (a.bodyText === b.bodyText) return true;

  const bodyA = parseJson(a.bodyText);
  const bodyB = parseJson(b.bodyText);
  return (
    isObject(bodyA) &&
    isObject(bodyB) &&
    areJsonValuesEqual({ ...bodyA, view: null }, { ...bodyB, view: null })
  );
}
