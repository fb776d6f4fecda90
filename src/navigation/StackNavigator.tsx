import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { TabNavigator } from './TabNavigator';
import { AppBuilderScreen } from '../screens/AppBuilder/AppBuilderScreen';
import { AppRunnerScreen } from '../screens/AppRunner/AppRunnerScreen';
import { ConversationScreen } from '../screens/Conversation/ConversationScreen';
import { PasskeysScreen } from '../screens/Passkeys/PasskeysScreen';
import { PrivacyScreen } from '../screens/Privacy/PrivacyScreen';
import { ScheduleEditorScreen } from '../screens/ScheduleEditor/ScheduleEditorScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { TalkModeScreen } from '../screens/TalkMode/TalkModeScreen';
import type { AppStackParamList } from '../types/navigation';

const Stack = createNativeStackNavigator<AppStackParamList>();

export function StackNavigator({ isSignedIn }: { isSignedIn: boolean }): ReactElement {
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'fade' : 'default',
        // From iOS 26 a swipe anywhere goes back, also one meant for a slider or a mini app.
        fullScreenGestureEnabled: false,
      }}
    >
      {isSignedIn ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen
            name="Conversation"
            component={ConversationScreen}
            getId={({ params }) => params.conversationId}
          />
          <Stack.Screen
            name="AppRunner"
            component={AppRunnerScreen}
            getId={({ params }) => params.appId}
          />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Passkeys" component={PasskeysScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />

          {/* These only look like modals: a native iOS modal would cover sheets and toasts. */}
          <Stack.Group
            screenOptions={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
          >
            <Stack.Screen name="TalkMode" component={TalkModeScreen} />
            <Stack.Screen name="AppBuilder" component={AppBuilderScreen} />
            <Stack.Screen name="ScheduleEditor" component={ScheduleEditorScreen} />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="SignIn" component={SignInScreen} />
      )}
    </Stack.Navigator>
  );
}
