import { evaluateExpression } from '@app/core/expression/compile';
import { getParameterValues } from '@app/core/expression/parameter';
import type { ExpressionNode } from '@app/core/expression/syntaxTree';
import { formatComputedNumber } from '@app/core/math/formatNumber';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { AppText } from '../../../ui/AppText';
import { useAngleUnit, usePlot3dSession } from '../plot3dSession';

export function ConstantValue({
  expression,
}: {
  readonly expression: ExpressionNode;
}): ReactElement {
  const { store, overrideStore } = usePlot3dSession();
  const parameters = useStore(store, ({ content }) => content.parameters);
  const angleUnit = useAngleUnit();
  const value = useStore(overrideStore, (overrides) =>
    evaluateExpression(expression, {
      values: getParameterValues(parameters, overrides),
      angleUnit,
    }),
  );
  return (
    <AppText variant="number" color="secondaryText" selectable>
      {`= ${formatComputedNumber(value)}`}
    </AppText>
  );
}
