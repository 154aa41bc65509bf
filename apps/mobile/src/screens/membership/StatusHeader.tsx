import { canAddDocument, FREE_DOCUMENT_LIMIT } from '@app/core/membership/documentLimit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDocumentSummaries } from '../../documents/documentQueries';
import { useEntitlement } from '../../membership/useEntitlement';
import type { Report } from '../../membership/useReportedAction';
import { useAppNavigation } from '../../navigation/routes';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

function describeLimit(documentCount: number): Report {
  const deletionCount = documentCount - FREE_DOCUMENT_LIMIT + 1;
  return {
    title: `The free plan holds ${FREE_DOCUMENT_LIMIT} documents`,
    message: `To add another, become a member, or delete ${deletionCount} of your ${documentCount}: touch and hold a document in the Library.`,
  };
}

function ReportText({
  report,
  children,
}: {
  readonly report: Report;
  readonly children?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.report}>
      <AppText role="heading" variant="title">
        {report.title}
      </AppText>
      <AppText color="secondaryText">{report.message}</AppText>
      {children}
    </View>
  );
}

/** The membership's status, and why the screen opened if the user did not choose it. */
export function StatusHeader({
  isOpenedByLimit,
}: {
  readonly isOpenedByLimit: boolean;
}): ReactElement {
  const navigation = useAppNavigation();
  const { entitlement, statusReport } = useEntitlement();
  const documentCount = useDocumentSummaries().data?.length ?? FREE_DOCUMENT_LIMIT;
  const status = <ReportText report={statusReport} />;
  if (!isOpenedByLimit) return status;

  if (canAddDocument(entitlement, documentCount)) {
    return (
      <>
        {status}
        <Notice
          tone="success"
          message="You can add your document now."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </>
    );
  }
  return (
    <>
      <ReportText report={describeLimit(documentCount)}>
        <Button
          label="Go to Library"
          variant="plain"
          onPress={() => navigation.popTo('Tabs', { screen: 'Library' })}
          style={styles.libraryButton}
        />
      </ReportText>
      {entitlement.status === 'expired' && status}
    </>
  );
}

const styles = StyleSheet.create({
  report: { gap: 4, paddingHorizontal: 4 },
  libraryButton: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
