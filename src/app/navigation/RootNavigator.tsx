import {useContext, type ReactElement} from 'react';
import {SignInScreen} from '@/features/accounts/sign-in/ui/SignInScreen';
import {SessionContext} from '@/shared/services/SessionContext';
import {MenuNavigator} from './MenuNavigator';
import {Stack} from './navigators';
import {SCREEN_GROUPS} from './screenGroups';
import {useBackgroundSchedule} from './useBackgroundSchedule';

export function RootNavigator(): ReactElement {
  const isSignedIn = useContext(SessionContext) !== null;
  useBackgroundSchedule();

  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {isSignedIn ? (
        <Stack.Screen name="Main" component={MenuNavigator} />
      ) : (
        <Stack.Screen name="SignIn" component={SignInScreen} />
      )}
      {isSignedIn &&
        SCREEN_GROUPS.map((group, index) => (
          <Stack.Group key={index}>{group.stackScreens}</Stack.Group>
        ))}
    </Stack.Navigator>
  );
}
