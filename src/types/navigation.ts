import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParamList = {
  ConversationList: undefined;
  MyApps: undefined;
  Calendar: undefined;
  SmartHome: undefined;
};

export type AppStackParamList = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** A `conversationId` that the server does not know starts a new conversation. */
  Conversation: { conversationId: string };
  TalkMode: { conversationId?: string } | undefined;
  AppBuilder: { buildId?: string } | undefined;
  /** A `scriptError` opens Improve with a request to fix it. */
  AppRunner: { appId: string; scriptError?: string };
  ScheduleEditor: { kind?: 'event' | 'reminder'; itemId?: string } | undefined;
  Settings: undefined;
  Passkeys: undefined;
  Privacy: undefined;
};

export type AppNavigation = NativeStackNavigationProp<AppStackParamList>;

export type AppStackScreenProps<Name extends keyof AppStackParamList> = NativeStackScreenProps<
  AppStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  AppStackScreenProps<'Tabs'>
>;

declare global {
  // React Navigation reads this declaration to type `useNavigation()`.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends AppStackParamList {}
  }
}
