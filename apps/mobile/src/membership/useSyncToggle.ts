import { useCloud } from '../cloud/CloudProvider';
import { describeFailure } from './describeFailure';
import { useReportedAction, type ReportedAction } from './useReportedAction';

/** The action that turns sync on or off on this device. */
export function useSyncToggle(): ReportedAction<boolean> {
  const { sync } = useCloud();
  return useReportedAction(async (shouldEnable: boolean) => {
    if (!shouldEnable) {
      await sync.disableSync();
      return undefined;
    }
    const result = await sync.enableSync();
    return result.ok ? undefined : describeFailure(result.error);
  });
}
