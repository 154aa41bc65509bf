import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../services/appServices';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { useReportedAction } from './useReportedAction';

const LINKS = [
  { urlName: 'terms', label: 'Terms of Use' },
  { urlName: 'privacy', label: 'Privacy Policy' },
] as const;

export function LegalLinks(): ReactNode {
  const { legalUrls, openUrl } = useServices();
  const { startAction, dialog } = useReportedAction((url: string) =>
    openUrl(url).then(
      () => undefined,
      () => ({ title: 'Can’t open a browser', message: `You can read this page at ${url}` }),
    ),
  );

  return (
    legalUrls && (
      <View style={styles.links}>
        {LINKS.map(({ urlName, label }) => (
          <Touchable
            key={urlName}
            role="link"
            aria-label={label}
            onPress={() => startAction(legalUrls[urlName])}
          >
            <AppText variant="label" color="accent" style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        ))}
        {dialog}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 24 },
  label: { textDecorationLine: 'underline' },
});
