import type { ListContent, RowOf } from '@app/core/expression/rows/rowEdits';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, type ListRenderItemInfo } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../ui/Button';
import { InputList } from '../InputList';
import { SliderRow } from '../sliders/SliderRow';
import { ExampleList } from './ExampleList';
import { buildListItems, getItemKey, type ListItem } from './listItems';
import type { RowProps } from './rowProps';
import { useRowCommands, type RowCommandOptions } from './useRowCommands';

interface ExpressionListProps<Content extends ListContent, View> extends RowCommandOptions<
  Content,
  View
> {
  /** Renders an `ExpressionRowView`. Wrap it in `memo`: its props change only with its own row. */
  readonly RowComponent: ComponentType<RowProps<RowOf<Content>>>;
  readonly addLabel: string;
  /** Offered while the list is empty. */
  readonly exampleSources: readonly string[];
}

/** The rows and sliders of a document. Needs a `SliderProvider` and a `MathEditorLayout` above it. */
export function ExpressionList<Content extends ListContent, View>(
  props: ExpressionListProps<Content, View>,
): ReactElement {
  const { store, rules, RowComponent, addLabel, exampleSources } = props;
  const { commands, editedRowId } = useRowCommands(props);
  // The committed content: dragging something on the canvas does not re-render the list.
  const content = useStore(store, (state) => state.history.present);
  const items = useMemo(() => buildListItems(content, rules), [content, rules]);
  const isEmpty = content.expressions.every(
    ({ id, source }) => source === '' && id !== editedRowId,
  );

  function renderItem({ item }: ListRenderItemInfo<ListItem<RowOf<Content>>>): ReactElement {
    if (item.kind === 'slider') {
      return <SliderRow parameter={item.parameter} canDelete={!item.isUsed} />;
    }
    return (
      <RowComponent
        row={item.row}
        rowNumber={item.rowNumber}
        latex={item.latex}
        isEditing={item.row.id === editedRowId}
        commands={commands}
      />
    );
  }

  return (
    <InputList
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      ListFooterComponent={
        <>
          <Button
            label={addLabel}
            icon={Plus}
            variant="plain"
            onPress={commands.startNewRow}
            style={styles.addButton}
          />
          {isEmpty && <ExampleList sources={exampleSources} onSelect={commands.addExample} />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  addButton: { minHeight: 54, justifyContent: 'flex-start', gap: 14, paddingLeft: 18 },
});
