import { canAddDocument, FREE_DOCUMENT_LIMIT } from '@app/core/membership/documentLimit';
import type { ReactElement } from 'react';
import { useDocumentSummaries } from '../../documents/documentQueries';
import { useEntitlement } from '../../membership/useEntitlement';
import { useAppNavigation } from '../../navigation/routes';
import { Notice } from '../../ui/Notice';

function describeLimit(documentCount: number): string {
  const excessCount = documentCount - FREE_DOCUMENT_LIMIT + 1;
  return `You have ${documentCount} documents, and the free plan holds ${FREE_DOCUMENT_LIMIT}. To add another, become a member, or delete ${excessCount}: touch and hold a document in the Library.`;
}

/** Explains why the screen opened, and leads back once the limit no longer applies. */
export function LimitNotice(): ReactElement {
  const navigation = useAppNavigation();
  const { entitlement } = useEntitlement();
  const documentCount = useDocumentSummaries().data?.length ?? FREE_DOCUMENT_LIMIT;

  if (canAddDocument(entitlement, documentCount)) {
    return (
      <Notice
        tone="success"
        message="You can add your document now."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    );
  }
  return (
    <Notice
      tone="info"
      message={describeLimit(documentCount)}
      action={{ label: 'Library', onPress: () => navigation.popTo('Tabs', { screen: 'Library' }) }}
    />
  );
}
