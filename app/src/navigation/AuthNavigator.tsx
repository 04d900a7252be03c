import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { ResetPasswordScreen } from '../screens/ResetPassword';
import { SignInScreen } from '../screens/SignIn';
import { SignUpScreen } from '../screens/SignUp';
import { WelcomeScreen } from '../screens/Welcome';
import { publicScreens } from './accountScreens';
import type { AuthStackParams } from './types';

const Stack = createNativeStackNavigator<AuthStackParams>();

/** With nobody signed in, nothing is kept once its screen closes. */
const unkept = new QueryClient({
  defaultOptions: {
    queries: { gcTime: 0, networkMode: 'always', retry: false },
  },
});

export function AuthNavigator() {
  return (
    <QueryClientProvider client={unkept}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        {publicScreens}
      </Stack.Navigator>
    </QueryClientProvider>
  );
}
