import { useState, type ComponentProps, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { createKeyboardStore, KeyboardStoreContext } from '../../expression/keyboard/keyboardStore';
import type { KeyboardVariant } from '../../expression/keyboard/keyLayouts';
import { MathKeyboard } from '../../expression/keyboard/MathKeyboard';
import { EditorLayout } from './EditorLayout';
import { useLayoutMode } from './useLayoutMode';

interface MathEditorLayoutProps extends Omit<ComponentProps<typeof EditorLayout>, 'keyboard'> {
  readonly keyboardVariant: KeyboardVariant;
}

/** An `EditorLayout` that shows the math keyboard while a `MathInput` inside it is mounted. */
export function MathEditorLayout({
  keyboardVariant,
  ...layoutProps
}: MathEditorLayoutProps): ReactElement {
  const [keyboardStore] = useState(createKeyboardStore);
  const target = useStore(keyboardStore, (state) => state.target);
  const isWide = useLayoutMode() === 'landscapePhone';

  return (
    <KeyboardStoreContext value={keyboardStore}>
      <EditorLayout
        {...layoutProps}
        keyboard={
          target && <MathKeyboard target={target} variant={keyboardVariant} isWide={isWide} />
        }
      />
    </KeyboardStoreContext>
  );
}
