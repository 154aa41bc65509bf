import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../ui/AppText';
import type { ChoiceProps } from '../../../../ui/choice';
import { SegmentedControl } from '../../../../ui/SegmentedControl';

/** A segmented control with its label shown above it. */
export function OptionRow<Value>(props: ChoiceProps<Value>): ReactElement {
  return (
    <View>
      <AppText variant="caption" color="secondaryText" aria-hidden>
        {props.label}
      </AppText>
      <SegmentedControl {...props} />
    </View>
  );
}
