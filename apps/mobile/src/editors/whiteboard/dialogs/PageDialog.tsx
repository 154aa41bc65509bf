import { getPageTheme, type Page, type PageColor, type Paper } from '@app/core/whiteboard/page';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { RADII } from '../../../theme/theme';
import { createThemedStyles, useTheme } from '../../../theme/useTheme';
import { AppText } from '../../../ui/AppText';
import type { ChoiceOption } from '../../../ui/choice';
import { Dialog } from '../../../ui/Dialog';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Touchable } from '../../../ui/Touchable';
import { useWhiteboard } from '../whiteboardContext';

const PAGE_COLORS: readonly ChoiceOption<PageColor>[] = [
  { value: 'automatic', label: 'Automatic' },
  { value: 'white', label: 'White' },
  { value: 'cream', label: 'Cream' },
  { value: 'blue', label: 'Pale blue' },
  { value: 'green', label: 'Chalkboard' },
  { value: 'black', label: 'Blackboard' },
];

const PAPERS: readonly ChoiceOption<Paper>[] = [
  { value: 'plain', label: 'Plain' },
  { value: 'dotted', label: 'Dotted' },
  { value: 'squared', label: 'Squared' },
  { value: 'ruled', label: 'Ruled' },
];

export function PageDialog({ onClose }: { readonly onClose: () => void }): ReactElement {
  const styles = useStyles();
  const appTheme = useTheme().scene;
  const { store } = useWhiteboard();
  const page = useStore(store, ({ content }) => content.page);

  function updatePage<Key extends keyof Page>(key: Key, value: Page[Key]): void {
    if (value === page[key]) return;
    store.commitEdit((content) => ({ ...content, page: { ...content.page, [key]: value } }));
  }

  return (
    <Dialog title="Page" onClose={onClose}>
      <View role="radiogroup" aria-label="Page colour" style={styles.colors}>
        {PAGE_COLORS.map(({ value, label }) => {
          const { background, text } = getPageTheme(value, appTheme);
          return (
            <Touchable
              key={value}
              role="radio"
              aria-checked={value === page.color}
              onPress={() => updatePage('color', value)}
              style={[styles.ring, value === page.color && styles.selectedRing]}
            >
              <View style={[styles.swatch, { backgroundColor: background }]}>
                <AppText variant="caption" style={{ color: text }}>
                  {label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
      <SegmentedControl
        label="Paper"
        options={PAPERS}
        value={page.paper}
        onChange={(paper) => updatePage('paper', paper)}
      />
    </Dialog>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  colors: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -4 },
  ring: {
    flexGrow: 1,
    minWidth: '33%',
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADII.card,
  },
  selectedRing: { borderColor: colors.accent },
  swatch: {
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.control,
  },
}));
