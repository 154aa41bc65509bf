import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { DocumentScreen } from '../screens/document/DocumentScreen';
import { ExampleGalleryScreen } from '../screens/examples/ExampleGalleryScreen';
import { ExampleScreen } from '../screens/examples/ExampleScreen';
import { MembershipScreen } from '../screens/membership/MembershipScreen';
import { RecentlyDeletedScreen } from '../screens/recentlyDeleted/RecentlyDeletedScreen';
import { useTheme } from '../theme/useTheme';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

// iOS's swipe-back gesture would compete with drags on the canvas.
const EDITOR_OPTIONS = { gestureEnabled: false };

function useNavigationTheme(): Theme {
  const { colors, scene } = useTheme();
  return useMemo(
    () => ({
      dark: scene.isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.error,
      },
    }),
    [colors, scene],
  );
}

export function AppNavigator(): ReactElement {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Document" component={DocumentScreen} options={EDITOR_OPTIONS} />
        <Stack.Screen name="ExampleGallery" component={ExampleGalleryScreen} />
        <Stack.Screen name="Example" component={ExampleScreen} options={EDITOR_OPTIONS} />
        <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
        <Stack.Screen name="Membership" component={MembershipScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
