import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import Delete from 'lucide-react-native/icons/delete';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { createThemedStyles } from '../../theme/useTheme';
import { ChipGroup } from '../../ui/ChipGroup';
import type { ChoiceOption } from '../../ui/choice';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { useBackButton } from '../../ui/useBackButton';
import { closeActiveInput, useKeyboardStore, type KeyboardTarget } from './keyboardStore';
import { KeyButton } from './KeyButton';
import { KeyGrid } from './KeyGrid';
import {
  getKeyRows,
  type KeyboardPage,
  type KeyboardVariant,
  type KeyDefinition,
} from './keyLayouts';

const PAGE_OPTIONS: readonly ChoiceOption<KeyboardPage | 'system'>[] = [
  { value: 'numbers', label: '123' },
  { value: 'functions', label: 'f(x)' },
  { value: 'conditions', label: '< { }' },
  { value: 'system', label: 'ABC' },
];

interface MathKeyboardProps {
  readonly target: KeyboardTarget;
  readonly variant: KeyboardVariant;
  /** Lays the keys out in three long rows, for a phone in landscape. */
  readonly isWide: boolean;
}

function ControlKeys({ target }: Pick<MathKeyboardProps, 'target'>): ReactElement {
  return (
    <>
      <KeyButton
        name="Move left"
        canRepeat
        onPress={() => target.applyAction({ type: 'move', offset: -1 })}
      >
        <Icon icon={ArrowLeft} />
      </KeyButton>
      <KeyButton
        name="Move right"
        canRepeat
        onPress={() => target.applyAction({ type: 'move', offset: 1 })}
      >
        <Icon icon={ArrowRight} />
      </KeyButton>
      <KeyButton
        name="Backspace"
        canRepeat
        onPress={() => target.applyAction({ type: 'backspace' })}
      >
        <Icon icon={Delete} />
      </KeyButton>
      <KeyButton name="Enter" tone="accent" onPress={target.submitInput}>
        <Icon icon={CornerDownLeft} color="inverseText" />
      </KeyButton>
    </>
  );
}

/**
 * Above the system keyboard only the page bar is shown, so that the user can switch back.
 * Memoized, because the editor around it re-renders on every keystroke.
 */
export const MathKeyboard = memo(function MathKeyboard({
  target,
  variant,
  isWide,
}: MathKeyboardProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardStore = useKeyboardStore();
  const isSystemKeyboard = useStore(keyboardStore, (state) => state.isSystemKeyboard);
  const hasKeys = !isSystemKeyboard;
  const [page, setPage] = useState<KeyboardPage>('numbers');
  useBackButton(true, () => closeActiveInput(keyboardStore));

  function selectPage(value: KeyboardPage | 'system'): void {
    keyboardStore.setState({ isSystemKeyboard: value === 'system' });
    if (value !== 'system') setPage(value);
  }

  function handleKeyPress({ action }: KeyDefinition): void {
    target.applyAction(action);
    if (page === 'functions') setPage('numbers');
  }

  return (
    <View
      role="group"
      aria-label="Maths keyboard"
      style={[
        styles.keyboard,
        isWide && { paddingLeft: insets.left + 4, paddingRight: insets.right + 4 },
      ]}
    >
      <View style={styles.row}>
        <View style={styles.pages}>
          <ChipGroup
            label="Keyboard page"
            options={PAGE_OPTIONS}
            value={isSystemKeyboard ? 'system' : page}
            onChange={selectPage}
            horizontalInset={2}
          />
        </View>
        {hasKeys && isWide && (
          <View style={[styles.row, styles.pages]}>
            <ControlKeys target={target} />
          </View>
        )}
        <IconButton icon={ChevronDown} label="Hide keyboard" onPress={target.closeInput} />
      </View>
      {hasKeys && <KeyGrid rows={getKeyRows(page, variant, isWide)} onKeyPress={handleKeyPress} />}
      {hasKeys && !isWide && (
        <View style={styles.row}>
          <ControlKeys target={target} />
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, scene }) => ({
  keyboard: {
    paddingHorizontal: 2,
    paddingBottom: 4,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: scene.isDark ? colors.surface : colors.background,
  },
  row: { flexDirection: 'row' },
  pages: { flex: 1 },
}));
