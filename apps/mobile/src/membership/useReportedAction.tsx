import { useRef, useState, type ReactNode } from 'react';
import { AppText } from '../ui/AppText';
import { Dialog } from '../ui/Dialog';

/** A status or an outcome, in the user's words. */
export interface Report {
  readonly title: string;
  readonly message: string;
}

export interface ReportedAction<Input> {
  /** Ignores a call while the action is running, so that a double tap acts once. */
  readonly startAction: (input: Input) => void;
  readonly isRunning: boolean;
  /** Undefined unless there is a report to show. */
  readonly dialog: ReactNode;
}

const STORAGE_FAILURE_REPORT: Report = {
  title: 'That didn’t work',
  message: 'Check that this device has free space, then try again.',
};

/**
 * Runs `action` and shows the report that it resolves to, if any. Requests resolve to their
 * failures, so a rejection is reported as a failure of local storage.
 */
export function useReportedAction<Input = void>(
  action: (input: Input) => Promise<Report | undefined>,
  onReportClosed?: () => void,
): ReportedAction<Input> {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [report, setReport] = useState<Report>();

  async function runAction(input: Input): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setReport(await action(input).catch(() => STORAGE_FAILURE_REPORT));
    setIsRunning(false);
    isRunningRef.current = false;
  }

  function closeReport(): void {
    setReport(undefined);
    onReportClosed?.();
  }

  return {
    startAction: (input) => void runAction(input),
    isRunning,
    dialog: report && (
      <Dialog
        title={report.title}
        actions={[{ label: 'OK', onPress: closeReport }]}
        onClose={closeReport}
      >
        <AppText color="secondaryText">{report.message}</AppText>
      </Dialog>
    ),
  };
}
