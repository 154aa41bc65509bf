import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CloudProvider } from './cloud/CloudProvider';
import { DocumentsProvider } from './documents/DocumentsProvider';
import { FeedbackProvider } from './feedback/FeedbackProvider';
import { FormulaTypesetterProvider } from './formula/FormulaTypesetterProvider';
import { MembershipProvider } from './membership/MembershipProvider';
import { AppNavigator } from './navigation/AppNavigator';
import { ServicesContext, type AppServices } from './services/appServices';
import { StorageProvider } from './storage/StorageProvider';
import { ThemeProvider } from './theme/ThemeProvider';
import { ToastProvider } from './ui/Toast';

export function App({ services }: { readonly services: AppServices }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StorageProvider>
              <ThemeProvider>
                <ToastProvider>
                  <FormulaTypesetterProvider>
                    <DocumentsProvider>
                      <CloudProvider>
                        <MembershipProvider>
                          <FeedbackProvider>
                            <AppNavigator />
                          </FeedbackProvider>
                        </MembershipProvider>
                      </CloudProvider>
                    </DocumentsProvider>
                  </FormulaTypesetterProvider>
                </ToastProvider>
              </ThemeProvider>
            </StorageProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
