import { MAX_FEEDBACK_BODY_LENGTH } from '@app/core/api/limits';
import type { DraftErrors } from '@app/core/feedback/feedbackMessage';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { useStorageAction } from '../documents/useStorageAction';
import type { Preference } from '../storage/preferenceRepository';
import { usePreference } from '../storage/usePreference';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';
import { useFeedbackQueue } from './FeedbackProvider';

const CONTACT_PREFERENCE: Preference<string> = {
  key: 'feedbackContact',
  schema: z.string(),
  defaultValue: '',
};
const DRAFT_PREFERENCE: Preference<string> = {
  key: 'feedbackDraft',
  schema: z.string(),
  defaultValue: '',
};

/** Both fields are stored as they are typed, so closing the app loses nothing. */
export function FeedbackForm(): ReactElement {
  const queue = useFeedbackQueue();
  const runStorageAction = useStorageAction();
  const [contact, setContact] = usePreference(CONTACT_PREFERENCE);
  const [body, setBody] = usePreference(DRAFT_PREFERENCE);
  const [errors, setErrors] = useState<DraftErrors>({});

  function changeContact(text: string): void {
    setContact(text);
    setErrors({ ...errors, contact: undefined });
  }

  function changeBody(text: string): void {
    setBody(text);
    setErrors({ ...errors, body: undefined });
  }

  async function submitForm(): Promise<void> {
    const result = await queue.addMessage({ contact, body });
    setErrors(result.ok ? {} : result.error);
    if (!result.ok) return;

    setBody('');
    Keyboard.dismiss();
  }

  return (
    <View style={styles.form}>
      <View>
        <TextField
          label="Contact (optional)"
          placeholder="Email address or phone number"
          hint="Used only to reply. Saved on this device."
          value={contact}
          errorMessage={errors.contact}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={changeContact}
        />
        {contact !== '' && (
          <Button
            label="Remove saved contact"
            variant="plain"
            onPress={() => changeContact('')}
            style={styles.removeButton}
          />
        )}
      </View>
      <TextField
        label="Message"
        placeholder="A problem, a question or an idea"
        value={body}
        errorMessage={errors.body}
        multiline
        onChangeText={changeBody}
        style={styles.bodyInput}
      />
      <View style={styles.footer}>
        <AppText
          variant="caption"
          color={body.length > MAX_FEEDBACK_BODY_LENGTH ? 'error' : 'secondaryText'}
        >
          {`${body.length} of ${MAX_FEEDBACK_BODY_LENGTH} characters`}
        </AppText>
        <Button
          label="Send"
          onPress={() => runStorageAction(submitForm)}
          style={styles.sendButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 12, paddingVertical: 4 },
  removeButton: { alignSelf: 'flex-start', paddingHorizontal: 0 },
  bodyInput: { maxHeight: 200 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  sendButton: { minWidth: 96 },
});
