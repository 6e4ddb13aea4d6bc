import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ErrorState, LoadingState } from '../components';
import { SignInScreen } from '../screens/sign-in/SignInScreen';
import { useAccount, useCurrentUser, useSession, useSyncEngine } from '../sync';
import { createNavigationTheme } from '../theme/library-themes';
import { useSystemColorScheme } from '../theme/use-palette';
import { listScreens } from './features';
import { HomeTabs } from './HomeTabs';
import type { RootParamList } from './param-list';
import { deleteClosedRoutes, getRecoveredState } from './route-recovery';
import { renderScreenLayout } from './screen-layout';

const Stack = createNativeStackNavigator<RootParamList>();

function SignedInNavigator(): ReactElement {
  const account = useAccount();
  const { role } = useCurrentUser();
  const [initialState] = useState(() => getRecoveredState(account));
  const colorScheme = useSystemColorScheme();
  const theme = useMemo(() => createNavigationTheme(colorScheme), [colorScheme]);
  return (
    <NavigationContainer
      theme={theme}
      initialState={initialState}
      onStateChange={(state) => deleteClosedRoutes(account, state)}
    >
      <Stack.Navigator
        // The iOS back menu pops several screens natively, past any guard for unsaved input.
        screenOptions={{
          headerBackButtonDisplayMode: 'minimal',
          headerBackButtonMenuEnabled: false,
        }}
      >
        <Stack.Screen name="Home" component={HomeTabs} options={{ headerShown: false }} />
        <Stack.Group screenLayout={renderScreenLayout}>
          {listScreens(role).map(([name, { component, title }]) => (
            <Stack.Screen key={name} name={name} component={component} options={{ title }} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function RootNavigator(): ReactElement {
  const engine = useSyncEngine();
  const { status, errorMessage } = useSession();
  if (status === 'signed_in') return <SignedInNavigator />;
  if (status === 'signed_out') return <SignInScreen />;
  return (
    <View className="flex-1 bg-page">
      {status === 'failed' ? (
        <ErrorState message={errorMessage ?? ''} onRetry={engine.start} />
      ) : (
        <LoadingState />
      )}
    </View>
  );
}
