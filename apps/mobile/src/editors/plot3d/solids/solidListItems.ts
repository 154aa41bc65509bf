import type { Parameter } from '@app/core/expression/parameter';
import type { Plot3dContent } from '@app/core/plot3d/plot3dContent';
import type { PlaneAxis } from '@app/core/plot3d/solids/revolution';
import type { Solid, SolidFieldName } from '@app/core/plot3d/solids/solid';
import { getSolidName, SOLID_DEFINITIONS } from '@app/core/plot3d/solids/solidDefinitions';
import { AXIS_NAMES } from '@app/core/plot3d/space/vector3';

export type SolidListItem = { readonly key: string } & (
  | { readonly kind: 'solid'; readonly solid: Solid; readonly name: string }
  | {
      readonly kind: 'fields';
      readonly solid: Solid;
      readonly fieldNames: readonly SolidFieldName[];
    }
  | { readonly kind: 'axis'; readonly solidId: string; readonly axis: PlaneAxis }
  | { readonly kind: 'slider'; readonly parameter: Parameter }
);

/** Each line of fields is its own item, so that the list can keep it in view above the keyboard. */
function listFormItems(solid: Solid): SolidListItem[] {
  function createFieldsItem(fieldNames: readonly SolidFieldName[]): SolidListItem {
    return { kind: 'fields', key: `${solid.id}:${fieldNames.join()}`, solid, fieldNames };
  }

  const dimensions = createFieldsItem(SOLID_DEFINITIONS[solid.kind].dimensionNames);
  if (solid.kind !== 'revolution') return [dimensions, createFieldsItem(AXIS_NAMES)];
  return [
    createFieldsItem(['curve']),
    dimensions,
    { kind: 'axis', key: `${solid.id}:axis`, solidId: solid.id, axis: solid.axis },
  ];
}

export function buildSolidListItems(
  { solids, parameters }: Plot3dContent,
  expandedSolidId: string | undefined,
): SolidListItem[] {
  return [
    ...solids.flatMap((solid): SolidListItem[] => [
      { kind: 'solid', key: solid.id, solid, name: getSolidName(solids, solid) },
      ...(solid.id === expandedSolidId ? listFormItems(solid) : []),
    ]),
    ...parameters.map((parameter): SolidListItem => ({
      kind: 'slider',
      key: `slider:${parameter.name}`,
      parameter,
    })),
  ];
}
