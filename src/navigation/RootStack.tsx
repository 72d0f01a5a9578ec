import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import { Suspense, type ReactElement } from 'react';
import type { Role } from '../../core/contract';
import { SkeletonCards } from '../components/molecules/SkeletonCards';
import { CrashBoundary } from '../components/organisms/CrashBoundary';
import { InnerHeader } from '../components/organisms/InnerHeader';
import { Screen } from '../components/templates/Screen';
import { useServices } from '../context/AppContext';
import { ConfirmEmailScreen } from '../screens/ConfirmEmail';
import { ExamScreen } from '../screens/Exam';
import { MyTestsScreen } from '../screens/MyTests';
import { PreTestChecksScreen } from '../screens/PreTestChecks';
import { ProctoredTestsScreen } from '../screens/ProctoredTests';
import { ProctorEntryScreen } from '../screens/ProctorEntry';
import { ProfilePhotoScreen } from '../screens/ProfilePhoto';
import { RegisterScreen } from '../screens/Register';
import { ResetPasswordScreen } from '../screens/ResetPassword';
import { ResultsScreen } from '../screens/Results';
import { SettingsScreen } from '../screens/Settings';
import { SignInScreen } from '../screens/SignIn';
import { useTheme } from '../theme';
import { adminScreens } from './adminScreens';
import { Stack } from './stack';

type Audience = Role | 'stranger';

/** The first of each group is that audience's home. */
const screensFor: Record<Audience, ReactElement> = {
  stranger: (
    <>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Register" component={RegisterScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </>
  ),
  candidate: (
    <>
      <Stack.Screen name="MyTests" component={MyTestsScreen} />
      <Stack.Screen name="ProfilePhoto" component={ProfilePhotoScreen} />
      <Stack.Screen name="PreTestChecks" component={PreTestChecksScreen} />
      <Stack.Screen name="ProctorEntry" component={ProctorEntryScreen} />
      <Stack.Screen name="Exam" component={ExamScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="Results" component={ResultsScreen} />
    </>
  ),
  proctor: <Stack.Screen name="ProctoredTests" component={ProctoredTestsScreen} />,
  admin: adminScreens,
};

function screenLayout({ children }: { children: ReactElement }): ReactElement {
  return (
    <CrashBoundary>
      <Suspense
        fallback={
          <Screen header={<InnerHeader title="Quillseal" />}>
            <SkeletonCards label="Loading" />
          </Screen>
        }
      >
        {children}
      </Suspense>
    </CrashBoundary>
  );
}

export function RootStack({
  audience,
  firstScreens,
}: {
  audience: Audience;
  firstScreens?: InitialState;
}): ReactElement {
  const { splash } = useServices().ports;
  const { scheme, colors } = useTheme();
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      initialState={firstScreens}
      theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
      documentTitle={{ enabled: false }}
      onReady={() => splash.hide()}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={screenLayout}>
        {screensFor[audience]}
        {audience !== 'stranger' && (
          <>
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
