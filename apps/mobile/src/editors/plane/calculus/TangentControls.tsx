import { getTangentVariableName } from '@app/core/graph/calculus/tangent';
import type { ReactElement } from 'react';
import { useRowSelection } from '../curveTools/curveToolSession';
import { ToolCaption, ToolSlider } from '../curveTools/ToolSlider';

interface TangentControlsProps {
  readonly rowId: string;
  readonly sliderName: string;
}

export function TangentControls({ rowId, sliderName }: TangentControlsProps): ReactElement {
  const variableName = useRowSelection(rowId, ({ result }) =>
    result.kind === 'curve' ? getTangentVariableName(result.curve) : undefined,
  );
  return (
    <>
      <ToolSlider name={sliderName} caption={`Value of ${variableName ?? 'x'} where it touches`} />
      <ToolCaption>You can also drag the point along the curve.</ToolCaption>
    </>
  );
}
