/** These names are never sliders. */
export const COORDINATE_NAMES: readonly string[] = ['x', 'y', 'z'];

export function isCoordinateName(name: string): boolean {
  return COORDINATE_NAMES.includes(name);
}
