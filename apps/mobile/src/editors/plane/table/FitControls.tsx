import {
  FIT_MODELS,
  MAX_FIT_DEGREE,
  MIN_FIT_DEGREE,
  type FitModel,
  type FitSettings,
} from '@app/core/graph/regression/fitSettings';
import { changeTable, changeTableFit } from '@app/core/plane/tableEdits';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_CONTROL_FONT_SCALE } from '../../../theme/theme';
import { AppText } from '../../../ui/AppText';
import { ChipGroup } from '../../../ui/ChipGroup';
import type { ChoiceOption } from '../../../ui/choice';
import { IconButton } from '../../../ui/IconButton';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { usePlaneSession } from '../planeSession';
import { commitTableEdit } from './commitTableEdit';
import { ToggleButton } from './ToggleButton';

const MODEL_LABELS: Readonly<Record<FitModel, string>> = {
  linear: 'Linear',
  proportional: 'Proportional',
  polynomial: 'Polynomial',
  exponential: 'Exponential',
  power: 'Power',
  logarithmic: 'Logarithmic',
};

const MODEL_OPTIONS: readonly ChoiceOption<FitModel | undefined>[] = [
  { value: undefined, label: 'No fit' },
  ...FIT_MODELS.map((model) => ({ value: model, label: MODEL_LABELS[model] })),
];

export const FitModelChips = memo(function FitModelChips({
  model,
}: {
  readonly model: FitModel | undefined;
}): ReactElement {
  const session = usePlaneSession();

  function selectModel(selectedModel: FitModel | undefined): void {
    if (selectedModel === model) return;
    commitTableEdit(session, (content) =>
      selectedModel === undefined
        ? changeTable(content, { fit: undefined })
        : changeTableFit(content, { model: selectedModel }),
    );
  }

  return (
    <ChipGroup label="Best fit" options={MODEL_OPTIONS} value={model} onChange={selectModel} />
  );
});

export const FitOptions = memo(function FitOptions({
  model,
  degree,
  isShowingResiduals,
}: FitSettings): ReactElement {
  const session = usePlaneSession();
  const degreeText = `Degree ${degree}`;
  useAnnouncement(model === 'polynomial' ? degreeText : undefined);

  function changeFit(changes: Partial<FitSettings>): void {
    commitTableEdit(session, (content) => changeTableFit(content, changes));
  }

  return (
    <View style={styles.options}>
      <View style={styles.toggle}>
        <ToggleButton
          label="Residuals"
          icon={ChartCandlestick}
          isOn={isShowingResiduals}
          onPress={() => changeFit({ isShowingResiduals: !isShowingResiduals })}
        />
      </View>
      {model === 'polynomial' && (
        <>
          <IconButton
            icon={Minus}
            label="Lower the degree"
            isDisabled={degree <= MIN_FIT_DEGREE}
            onPress={() => changeFit({ degree: degree - 1 })}
          />
          <AppText variant="label" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {degreeText}
          </AppText>
          <IconButton
            icon={Plus}
            label="Raise the degree"
            isDisabled={degree >= MAX_FIT_DEGREE}
            onPress={() => changeFit({ degree: degree + 1 })}
          />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    flexWrap: 'wrap',
    maxWidth: '100%',
  },
  toggle: { minWidth: 112 },
});
