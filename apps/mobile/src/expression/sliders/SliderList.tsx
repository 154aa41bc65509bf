import type { Parameter } from '@app/core/expression/parameter';
import type { ReactElement } from 'react';
import { SliderRow } from './SliderRow';

/** Sliders without their rows, as when presenting. Needs a `SliderProvider` above it. */
export function SliderList({
  parameters,
}: {
  readonly parameters: readonly Parameter[];
}): ReactElement {
  return (
    <>
      {parameters.map((parameter) => (
        <SliderRow key={parameter.name} parameter={parameter} />
      ))}
    </>
  );
}
