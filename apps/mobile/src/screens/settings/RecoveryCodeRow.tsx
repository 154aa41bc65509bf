import { formatRecoveryCode } from '@app/core/api/recoveryCode';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { useCloud } from '../../cloud/CloudProvider';
import { describeFailure } from '../../membership/describeFailure';
import type { Report } from '../../membership/useReportedAction';
import { useServices } from '../../services/appServices';
import { RADII } from '../../theme/theme';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../../ui/AppText';
import { Dialog } from '../../ui/Dialog';
import { Notice } from '../../ui/Notice';
import { ActionRow } from './ActionRow';

const CONFIRMATION = {
  title: 'Create a recovery code?',
  message:
    'It opens your library on any iPhone, iPad or Android device. Any earlier code stops working; devices that have already joined stay joined.',
  confirmLabel: 'Create code',
};

interface CodeDialogProps {
  readonly code: string;
  readonly onClose: () => void;
}

function CodeDialog({ code, onClose }: CodeDialogProps): ReactElement {
  const styles = useStyles();
  const { copyText } = useServices();
  const [isCopied, setIsCopied] = useState<boolean>();

  return (
    <Dialog
      title="Your recovery code"
      hasUnsavedInput
      onClose={onClose}
      actions={[
        {
          label: 'Copy code',
          variant: 'secondary',
          onPress: () => void copyText(code).then(setIsCopied),
        },
        { label: 'Done', onPress: onClose },
      ]}
    >
      <AppText selectable variant="title" style={styles.code}>
        {code}
      </AppText>
      <AppText color="secondaryText">
        It’s shown only once. Keep it private: anyone who has it can read, change and delete your
        documents.
      </AppText>
      {isCopied === true && <Notice tone="success" message="Copied." />}
      {isCopied === false && (
        <Notice tone="error" message="It couldn’t be copied. Write it down instead." />
      )}
    </Dialog>
  );
}

export function RecoveryCodeRow(): ReactElement {
  const { api } = useCloud();
  const [code, setCode] = useState<string>();

  async function createCode(): Promise<Report | undefined> {
    const response = await api.createRecoveryCode();
    if (!response.ok) return describeFailure(response.error);
    setCode(formatRecoveryCode(response.value.recoveryCode));
    return undefined;
  }

  return (
    <>
      <ActionRow
        icon={KeyRound}
        label="Create a recovery code"
        description="To open this library on another device"
        confirmation={CONFIRMATION}
        action={createCode}
      />
      {code !== undefined && <CodeDialog code={code} onClose={() => setCode(undefined)} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  code: {
    padding: 16,
    borderRadius: RADII.control,
    backgroundColor: colors.fill,
    fontVariant: ['tabular-nums'],
    letterSpacing: 1,
    textAlign: 'center',
  },
}));
