import {
  formatParameterValue,
  formatSliderNumber,
  type Parameter,
} from '@app/core/expression/parameter';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { MAX_CONTROL_FONT_SCALE } from '../../theme/theme';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Slider } from '../../ui/Slider';
import { Touchable } from '../../ui/Touchable';
import { SliderDialog } from './SliderDialog';
import type { SliderFieldName } from './sliderForm';
import { useSliderController } from './SliderProvider';

const MIN_VALUE_WIDTH = 56;

interface ParameterProps {
  readonly parameter: Parameter;
}

interface SliderRowProps extends ParameterProps {
  /** True when nothing uses the slider. */
  readonly canDelete?: boolean;
}

/** Only the two components that call this re-render on an animation frame. */
function useLiveValue({ name, value }: Parameter): number {
  return useStore(useSliderController().overrideStore, (overrides) => overrides[name] ?? value);
}

function LiveValueText({ parameter }: ParameterProps): ReactElement {
  const styles = useStyles();
  const valueText = formatParameterValue(useLiveValue(parameter), parameter.step);
  // The text never gets narrower, so the track does not move back and forth under the finger.
  const [minWidth, setMinWidth] = useState(MIN_VALUE_WIDTH);
  return (
    <AppText
      variant="math"
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      onLayout={({ nativeEvent }) =>
        setMinWidth(Math.max(minWidth, Math.floor(nativeEvent.layout.width)))
      }
      style={[styles.valueText, { minWidth }]}
    >
      {` = ${valueText}`}
    </AppText>
  );
}

function LiveSlider({ parameter }: ParameterProps): ReactElement {
  const { name, min, max, step } = parameter;
  const { dragSlider, commitValue } = useSliderController();
  const value = useLiveValue(parameter);
  const handleDrag = useCallback((next: number) => dragSlider(name, next), [dragSlider, name]);
  const handleCommit = useCallback((next: number) => commitValue(name, next), [commitValue, name]);
  return (
    <Slider
      label={`Slider ${name}`}
      valueText={formatParameterValue(value, step)}
      value={value}
      min={min}
      max={max}
      step={step}
      onDrag={handleDrag}
      onCommit={handleCommit}
    />
  );
}

function PlayButton({ name }: { readonly name: string }): ReactElement {
  const styles = useStyles();
  const { playingNamesStore, playSlider, pauseSlider } = useSliderController();
  const isPlaying = useStore(playingNamesStore, (names) => names.includes(name));
  return (
    <Touchable
      aria-label={`${isPlaying ? 'Pause' : 'Play'} ${name}`}
      onPress={() => (isPlaying ? pauseSlider(name) : playSlider(name))}
      style={styles.centered}
    >
      <View style={[styles.playCircle, isPlaying && styles.playingCircle]}>
        <Icon
          icon={isPlaying ? Pause : Play}
          size={15}
          color={isPlaying ? 'inverseText' : 'text'}
        />
      </View>
    </Touchable>
  );
}

/** Needs a `SliderProvider` above it. */
export const SliderRow = memo(function SliderRow({
  parameter,
  canDelete = false,
}: SliderRowProps): ReactElement {
  const { name } = parameter;
  const styles = useStyles();
  const { pauseSlider } = useSliderController();
  const [editedField, setEditedField] = useState<SliderFieldName>();
  const [letter, subscript] = name.split('_');

  function editField(fieldName: SliderFieldName): void {
    pauseSlider(name);
    setEditedField(fieldName);
  }

  function renderBound(bound: 'min' | 'max'): ReactElement {
    const text = formatSliderNumber(parameter[bound]);
    return (
      <Touchable
        aria-label={`Edit ${bound} of ${name}`}
        aria-valuetext={text}
        onPress={() => editField(bound)}
        style={styles[bound]}
      >
        <AppText
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {text}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.row}>
      <PlayButton name={name} />
      <Touchable
        aria-label={`Edit value of ${name}`}
        onPress={() => editField('value')}
        style={styles.value}
      >
        <AppText variant="math" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {letter}
        </AppText>
        {subscript !== undefined && (
          <AppText
            variant="math"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.subscript}
          >
            {subscript}
          </AppText>
        )}
        <LiveValueText parameter={parameter} />
      </Touchable>
      {renderBound('min')}
      <LiveSlider parameter={parameter} />
      {renderBound('max')}
      {editedField && (
        <SliderDialog
          parameter={parameter}
          focusedField={editedField}
          canDelete={canDelete}
          onClose={() => setEditedField(undefined)}
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 54,
    paddingLeft: 6,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  centered: { alignItems: 'center' },
  playCircle: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    backgroundColor: colors.fill,
  },
  playingCircle: { backgroundColor: colors.accent },
  value: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    marginLeft: 2,
  },
  valueText: { fontStyle: 'normal', fontVariant: ['tabular-nums'] },
  subscript: { marginTop: 10, fontSize: 13, fontStyle: 'normal' },
  min: { alignItems: 'flex-end', paddingHorizontal: 4 },
  max: { alignItems: 'flex-start', paddingHorizontal: 4 },
}));
