import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useReportedAction, type Report } from '../../membership/useReportedAction';
import { useTheme } from '../../theme/useTheme';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { ListRow, type ListRowProps } from '../../ui/ListRow';

interface ActionRowProps extends Pick<
  ListRowProps,
  'label' | 'description' | 'icon' | 'isDestructive'
> {
  /** Shown before `action` runs. */
  readonly confirmation?: Report & { readonly confirmLabel: string };
  readonly action: () => Promise<Report | undefined>;
}

/** A row that runs `action`, shows its progress and reports its outcome. */
export function ActionRow({ confirmation, action, ...rowProps }: ActionRowProps): ReactElement {
  const { colors } = useTheme();
  const { startAction, isRunning, dialog } = useReportedAction(action);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        {...rowProps}
        isDisabled={isRunning}
        accessory={isRunning && <ActivityIndicator color={colors.text} />}
        onPress={confirmation ? () => setIsConfirming(true) : startAction}
      />
      {confirmation && isConfirming && (
        <ConfirmDialog
          {...confirmation}
          isDestructive={rowProps.isDestructive}
          onConfirm={startAction}
          onClose={() => setIsConfirming(false)}
        />
      )}
      {dialog}
    </>
  );
}
