import { recoveryCodeSchema } from '@app/core/api/recoveryCode';
import type { Result } from '@app/core/common/result';
import { fetchLinkOffer, type LinkOffer } from '@app/core/membership/linkOffer';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useCloud } from '../../cloud/CloudProvider';
import { describeFailure } from '../../membership/describeFailure';
import { LinkDialog } from '../../membership/LinkDialog';
import { Dialog } from '../../ui/Dialog';
import { TextField } from '../../ui/TextField';

export function EnterCodeDialog({ onClose }: { readonly onClose: () => void }): ReactElement {
  const { api, session } = useCloud();
  const [text, setText] = useState('');

  async function lookUpCode(): Promise<Result<LinkOffer, string | undefined>> {
    const code = recoveryCodeSchema.safeParse(text);
    if (!code.success) return { ok: false, error: code.error.issues[0]?.message };

    const offer = await fetchLinkOffer(api, { kind: 'recovery-code', recoveryCode: code.data });
    if (!offer.ok) return { ok: false, error: describeFailure(offer.error).message };

    const isCurrentAccount = offer.value.accountId === session.getState().accountId;
    return isCurrentAccount
      ? {
          ok: false,
          error: 'This device already uses that library. Enter the code on your other device.',
        }
      : offer;
  }

  const { mutate, reset, data: offer, isPending } = useMutation({ mutationFn: lookUpCode });

  function changeText(newText: string): void {
    setText(newText);
    reset();
  }

  if (offer?.ok) return <LinkDialog offer={offer.value} onClose={onClose} />;
  return (
    <Dialog
      title="Enter a recovery code"
      hasUnsavedInput={text !== ''}
      onClose={onClose}
      actions={[
        { label: 'Cancel', variant: 'secondary', onPress: onClose },
        { label: 'Continue', isBusy: isPending, onPress: mutate },
      ]}
    >
      <TextField
        label="Recovery code"
        hint="Create one in Settings on a device that has your membership."
        value={text}
        errorMessage={offer?.error}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={() => mutate()}
      />
    </Dialog>
  );
}
