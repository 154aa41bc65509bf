import { createExpressionRow } from '@app/core/graph/expressionRow';
import { PLANE_LIST_RULES } from '@app/core/plane/planeListRules';
import type { ReactElement } from 'react';
import { ExpressionList } from '../../../expression/list/ExpressionList';
import { usePlaneSession } from '../planeSession';
import { GraphRow } from './GraphRow';

const EXAMPLE_SOURCES = [
  'y=x^2-3',
  'y=a*sin(bx)',
  'x^2+y^2=9',
  'y>2x-1',
  'r=3cos(2θ)',
  '(4cos(t), 2sin(t))',
];

export function ExpressionsTab(): ReactElement {
  const { store } = usePlaneSession();
  return (
    <ExpressionList
      store={store}
      rules={PLANE_LIST_RULES}
      createRow={createExpressionRow}
      RowComponent={GraphRow}
      addLabel="Add expression"
      exampleSources={EXAMPLE_SOURCES}
    />
  );
}
