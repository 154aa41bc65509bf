import { parseNumberInput } from '@app/core/expression/numberInput';
import { MINUS_SIGN } from '@app/core/math/formatNumber';
import type { Interval } from '@app/core/math/interval';
import { roundToSignificantDigits } from '@app/core/math/rounding';
import { getInitialRanges } from '@app/core/plot3d/axes/axisRanges';
import { updateSettings } from '@app/core/plot3d/plot3dEdits';
import { validateAxisRange } from '@app/core/plot3d/plot3dSettings';
import type { AxisName } from '@app/core/plot3d/space/vector3';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { shallow } from 'zustand/shallow';
import { ErrorMessage } from '../../../expression/ErrorMessage';
import { FormulaField } from '../../../expression/FormulaField';
import { useAngleUnit, usePlot3dSession } from '../plot3dSession';
import { AutomaticRangeSwitch } from './AutomaticRangeSwitch';

const DIGIT_COUNT = 7;

type Bound = keyof Interval;

/** What the user has typed. It is discarded when the range becomes other than `storedRange`. */
interface Draft {
  readonly storedRange: Interval;
  readonly typedRange: Interval;
  readonly texts: Partial<Record<Bound, string>>;
}

function formatBound(value: number): string {
  return String(roundToSignificantDigits(value, DIGIT_COUNT)).replace('-', MINUS_SIGN);
}

/** The range in use: the stored one, or the automatic one that the page found. */
function useAxisRange(axis: AxisName): Interval {
  const { store, viewportStore } = usePlot3dSession();
  const settings = useStore(store, ({ content }) => content.settings);
  const automaticRange = useStore(
    viewportStore,
    useShallow(({ measurements }) => measurements?.ranges[axis]),
  );
  return settings[`${axis}Range`] ?? automaticRange ?? getInitialRanges(settings)[axis];
}

export function AxisRangeRow({ axis }: { readonly axis: AxisName }): ReactElement {
  const { store } = usePlot3dSession();
  const key = `${axis}Range` as const;
  const isAutomatic = useStore(store, ({ content }) => content.settings[key] === null);
  const range = useAxisRange(axis);
  const angleUnit = useAngleUnit();
  const [draft, setDraft] = useState<Draft>();
  const { typedRange = range, texts = {} } =
    draft && shallow(draft.storedRange, range) ? draft : {};
  const errorMessage = validateAxisRange(typedRange);

  function validateBound(text: string): string | undefined {
    const parsed = parseNumberInput(text, angleUnit);
    return parsed.ok ? undefined : parsed.error;
  }

  function setAutomatic(isEnabled: boolean): void {
    store.commitEdit((content) => updateSettings(content, { [key]: isEnabled ? null : range }));
  }

  function changeBound(bound: Bound, text: string): void {
    const parsed = parseNumberInput(text, angleUnit);
    if (!parsed.ok) return;

    const newRange = { ...typedRange, [bound]: parsed.value };
    const isValid = validateAxisRange(newRange) === undefined;
    setDraft({
      storedRange: isValid ? newRange : range,
      typedRange: newRange,
      texts: { ...texts, [bound]: text },
    });
    if (!isValid) return;

    store.commitEdit((content) => updateSettings(content, { [key]: newRange }), { mergeKey: key });
  }

  return (
    <>
      <View style={styles.row}>
        {(['min', 'max'] as const).map((bound) => (
          <FormulaField
            key={bound}
            label={`${axis} ${bound}`}
            value={texts[bound] ?? formatBound(range[bound])}
            validateText={validateBound}
            onChange={(text) => changeBound(bound, text)}
          />
        ))}
        <AutomaticRangeSwitch axis={axis} value={isAutomatic} onChange={setAutomatic} />
      </View>
      {errorMessage !== undefined && <ErrorMessage message={errorMessage} />}
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 8 } });
