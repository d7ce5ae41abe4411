import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ConfirmAddressScreen } from '../screens/auth/ConfirmAddressScreen';
import { CreateAccountScreen } from '../screens/auth/CreateAccountScreen';
import { NewPasswordScreen } from '../screens/auth/NewPasswordScreen';
import { RequestResetScreen } from '../screens/auth/RequestResetScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { AcceptInviteScreen } from '../screens/invites/AcceptInviteScreen';
import type { EntryParams } from './types';

const Stack = createNativeStackNavigator<EntryParams>();

export function EntryStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
      <Stack.Screen name="ConfirmAddress" component={ConfirmAddressScreen} />
      <Stack.Screen name="RequestReset" component={RequestResetScreen} />
      <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
      <Stack.Screen name="AcceptInvite" component={AcceptInviteScreen} />
    </Stack.Navigator>
  );
}
