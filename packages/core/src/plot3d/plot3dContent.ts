import * as z from 'zod';
import { parametersSchema } from '../expression/parameter';
import { resolveListRows, type ListRules } from '../expression/rows/rowEdits';
import { MAX_ROW_COUNT } from '../expression/rows/sourceRow';
import { listBoundNames3d } from './rows/classifyRow3d';
import { listRowRangeNames, plot3dRowSchema } from './rows/plot3dRow';
import { DEFAULT_PLOT3D_SETTINGS, plot3dSettingsSchema } from './plot3dSettings';
import { MAX_SOLID_COUNT, solidSchema } from './solids/solid';
import { listSolidVariableNames } from './solids/solidFormulas';

export const plot3dContentSchema = z.strictObject({
  parameters: parametersSchema,
  expressions: z.array(plot3dRowSchema).max(MAX_ROW_COUNT).readonly(),
  solids: z.array(solidSchema).max(MAX_SOLID_COUNT).readonly(),
  settings: plot3dSettingsSchema,
});

export type Plot3dContent = Readonly<z.infer<typeof plot3dContentSchema>>;

export const DEFAULT_PLOT3D_CONTENT: Plot3dContent = {
  parameters: [],
  expressions: [],
  solids: [],
  settings: DEFAULT_PLOT3D_SETTINGS,
};

export const PLOT3D_LIST_RULES: ListRules<Plot3dContent> = {
  listBoundNames: listBoundNames3d,
  getAngleUnit: ({ settings }) => settings.angleUnit,
  listOtherParameterNames: (content) => {
    const { functions } = resolveListRows(content, PLOT3D_LIST_RULES);
    return [
      ...content.expressions.flatMap(listRowRangeNames),
      ...content.solids.flatMap((solid) =>
        listSolidVariableNames(solid, functions, content.settings.angleUnit),
      ),
    ];
  },
};
