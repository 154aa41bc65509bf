import type { DocumentSummary } from '@app/core/document/documentSummary';
import { DOCUMENT_TYPE_NAMES, type DocumentType } from '@app/core/document/documentType';
import { filterDocuments } from '@app/core/document/filterDocuments';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useDocumentSummaries } from '../../../documents/documentQueries';
import { DOCUMENT_TYPE_ICONS } from '../../../documents/documentTypeIcons';
import { LoadFailure } from '../../../documents/LoadFailure';
import { Thumbnail } from '../../../documents/Thumbnail';
import { createThemedStyles } from '../../../theme/useTheme';
import { AppText } from '../../../ui/AppText';
import { Dialog } from '../../../ui/Dialog';
import { ListRow } from '../../../ui/ListRow';
import { TextField } from '../../../ui/TextField';

/** Older documents are found by searching, which spares the dialog a virtualized list. */
const MAX_LISTED_COUNT = 12;

interface DocumentPickerDialogProps {
  readonly title: string;
  readonly types: readonly DocumentType[];
  /** Shown when there is no document of `types`. */
  readonly emptyMessage: string;
  readonly onPick: (document: DocumentSummary) => void;
  /** Called on dismissal, and before `onPick`. */
  readonly onClose: () => void;
  /** Shown above the documents. */
  readonly children?: ReactNode;
}

export function DocumentPickerDialog(props: DocumentPickerDialogProps): ReactElement {
  const { title, types, emptyMessage, onPick, onClose, children } = props;
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const query = useDocumentSummaries();
  const documents = (query.data ?? []).filter(({ type }) => types.includes(type));
  const matches = filterDocuments(documents, { searchText, type: 'all' }).slice(
    0,
    MAX_LISTED_COUNT,
  );

  return (
    <Dialog title={title} onClose={onClose}>
      {documents.length > MAX_LISTED_COUNT && (
        <TextField label="Search by title" value={searchText} onChangeText={setSearchText} />
      )}
      <View>
        {children}
        {matches.map((document) => (
          <ListRow
            key={document.id}
            label={document.title}
            description={DOCUMENT_TYPE_NAMES[document.type]}
            icon={DOCUMENT_TYPE_ICONS[document.type]}
            accessory={
              <View style={styles.thumbnail}>
                <Thumbnail document={document} />
              </View>
            }
            onPress={() => {
              onClose();
              onPick(document);
            }}
          />
        ))}
      </View>
      {query.isPending && <ActivityIndicator aria-label="Loading" />}
      {query.isError && (
        <LoadFailure title="Can’t list your documents" onRetry={() => void query.refetch()} />
      )}
      {query.isSuccess && matches.length === 0 && (
        <AppText color="secondaryText">
          {documents.length === 0 ? emptyMessage : 'No title matches. Try fewer words.'}
        </AppText>
      )}
    </Dialog>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  thumbnail: {
    width: 72,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: 8,
    borderColor: colors.border,
  },
}));
