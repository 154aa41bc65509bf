import { latexSchema, type FormulaLayout } from '@app/core/scene/formulaLayout';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutMode } from '../editors/common/useLayoutMode';
import { MAX_CONTROL_FONT_SCALE, MIN_TARGET_SIZE } from '../theme/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/ChipGroup';
import { Dialog } from '../ui/Dialog';
import { Overlay } from '../ui/Overlay';
import { FormulaEditorFrame } from './FormulaEditorFrame';
import { FormulaPreview } from './FormulaPreview';
import { useFormulaTypesetter } from './FormulaTypesetterProvider';
import { LatexField } from './LatexField';
import { BASIC_TOPIC, PALETTE_TOPICS } from './paletteTopics';
import { SymbolGrid } from './SymbolGrid';
import { useLatexInput } from './useLatexInput';

const TOPIC_OPTIONS = PALETTE_TOPICS.map((topic) => ({ value: topic, label: topic.name }));

interface FormulaEditorModalProps {
  /** Empty for a new formula. */
  readonly initialLatex: string;
  /** `latex` satisfies `latexSchema`. Save it even if `layout` is a failure. */
  readonly onSubmit: (latex: string, layout: FormulaLayout) => void;
  /** Called when the user cancels, and not after `onSubmit`. */
  readonly onClose: () => void;
}

/** A LaTeX field with a live preview and a symbol palette, shown while it is mounted. */
export function FormulaEditorModal({
  initialLatex,
  onSubmit,
  onClose,
}: FormulaEditorModalProps): ReactElement {
  const typesetter = useFormulaTypesetter();
  const layoutMode = useLayoutMode();
  const input = useLatexInput(initialLatex);
  const [topic, setTopic] = useState(BASIC_TOPIC);
  const [status, setStatus] = useState<'editing' | 'confirmingDiscard' | 'submitting'>('editing');
  const latex = input.latex.trim();
  // Above a landscape keyboard there is space for three rows, so the topics replace the title.
  const isLandscape = layoutMode === 'landscapePhone';

  async function submitFormula(): Promise<void> {
    setStatus('submitting');
    onSubmit(latex, await typesetter.typesetFormula(latex));
    setStatus('editing');
  }

  function requestClose(): void {
    if (status === 'submitting') return;
    if (latex === initialLatex.trim()) onClose();
    else setStatus('confirmingDiscard');
  }

  const topicChips = (
    <ChipGroup
      label="Symbol topic"
      options={TOPIC_OPTIONS}
      value={topic}
      onChange={setTopic}
      horizontalInset={8}
    />
  );
  const title = (
    <AppText
      role="heading"
      variant="headline"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      style={styles.title}
    >
      Formula
    </AppText>
  );

  return (
    <Overlay onClose={requestClose}>
      <FormulaEditorFrame isCard={layoutMode === 'tablet'}>
        <View style={styles.header}>
          <Button label="Cancel" variant="plain" onPress={requestClose} />
          <View style={styles.headerCenter}>{isLandscape ? topicChips : title}</View>
          <Button
            label={initialLatex === '' ? 'Insert' : 'Save'}
            isDisabled={!latexSchema.safeParse(latex).success}
            isBusy={status === 'submitting'}
            onPress={() => void submitFormula()}
          />
        </View>
        <View style={[styles.editor, isLandscape && styles.landscapeEditor]}>
          <FormulaPreview latex={latex} />
          <LatexField input={input} />
        </View>
        {!isLandscape && topicChips}
        <SymbolGrid topic={topic} onInsert={input.insertAtCursor} />
      </FormulaEditorFrame>
      {status === 'confirmingDiscard' && (
        <Dialog
          title="Discard your changes?"
          onClose={() => setStatus('editing')}
          actions={[
            { label: 'Keep editing', variant: 'secondary', onPress: () => setStatus('editing') },
            { label: 'Discard', variant: 'destructive', onPress: onClose },
          ]}
        >
          <AppText color="secondaryText">What you typed in this formula will be lost.</AppText>
        </Dialog>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingVertical: 4, paddingRight: 8 },
  headerCenter: { flex: 1, marginRight: 8 },
  title: { textAlign: 'center' },
  editor: { flex: 1.2, minHeight: 128, maxHeight: 300, gap: 8, paddingHorizontal: 8 },
  landscapeEditor: { flex: 1, flexDirection: 'row-reverse', minHeight: MIN_TARGET_SIZE },
});
