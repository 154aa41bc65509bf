import { DOCUMENT_TYPE_NAMES, DOCUMENT_TYPES } from '@app/core/document/documentType';
import type { DocumentFilter, TypeFilter } from '@app/core/document/filterDocuments';
import FileInput from 'lucide-react-native/icons/file-input';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutMode } from '../../editors/common/useLayoutMode';
import { useAppNavigation } from '../../navigation/routes';
import { MAX_CONTROL_FONT_SCALE } from '../../theme/theme';
import { AppText } from '../../ui/AppText';
import { ChipGroup } from '../../ui/ChipGroup';
import type { ChoiceOption } from '../../ui/choice';
import { IconButton } from '../../ui/IconButton';
import { SearchField } from './SearchField';

const TYPE_OPTIONS: readonly ChoiceOption<TypeFilter>[] = [
  { value: 'all', label: 'All' },
  ...DOCUMENT_TYPES.map((type) => ({ value: type, label: DOCUMENT_TYPE_NAMES[type] })),
];

interface LibraryHeaderProps {
  /** Undefined hides the search box and the type filter. */
  readonly filter: DocumentFilter | undefined;
  readonly onFilterChange: (filter: DocumentFilter) => void;
  readonly onImport: () => void;
}

export function LibraryHeader({
  filter,
  onFilterChange,
  onImport,
}: LibraryHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  const isWide = useLayoutMode() !== 'portraitPhone';
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          variant="largeTitle"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.title}
        >
          Library
        </AppText>
        <IconButton
          icon={Lightbulb}
          label="Examples"
          onPress={() => navigation.navigate('ExampleGallery')}
        />
        <IconButton icon={FileInput} label="Import a file" onPress={onImport} />
        <IconButton
          icon={Trash}
          label="Recently Deleted"
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
      </View>
      {filter && (
        <View style={isWide ? styles.filterRow : styles.filterColumn}>
          <View style={styles.search}>
            <SearchField
              value={filter.searchText}
              onChange={(searchText) => onFilterChange({ ...filter, searchText })}
            />
          </View>
          <ChipGroup
            label="Document type"
            options={TYPE_OPTIONS}
            value={filter.type}
            onChange={(type) => onFilterChange({ ...filter, type })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingTop: 12, paddingBottom: 4 },
  titleRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: 16, paddingRight: 8 },
  title: { flex: 1 },
  filterColumn: { gap: 8 },
  filterRow: { flexDirection: 'row', flexWrap: 'wrap' },
  search: { flexGrow: 1, minWidth: 240 },
});
