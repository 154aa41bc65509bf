import type { ExampleId } from '@app/core/examples/exampleCatalog';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = {
  Library: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Document: { readonly documentId: string };
  ExampleGallery: undefined;
  Example: { readonly exampleId: ExampleId };
  RecentlyDeleted: undefined;
  Membership: { readonly reason: 'document-limit' } | undefined;
};

export type StackScreenProps<Route extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Route
>;

export function useAppNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}
