import { ForgotPasswordScreen } from '../features/auth/forgot-password-screen';
import { ResetPasswordScreen } from '../features/auth/reset-password-screen';
import { SignUpScreen } from '../features/auth/sign-up-screen';
import { TermsScreen } from '../features/auth/terms-screen';
import { WelcomeScreen } from '../features/auth/welcome-screen';
import { SIGNED_OUT_PATHS } from './links';
import { BARE, Navigation } from './navigation';
import { Stack } from './stack';

export function SignedOut() {
  return (
    <Navigation paths={SIGNED_OUT_PATHS}>
      <Stack.Navigator screenOptions={BARE}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="Terms" component={TermsScreen} />
        <Stack.Screen name="ForgotPassword">{() => <ForgotPasswordScreen />}</Stack.Screen>
      </Stack.Navigator>
    </Navigation>
  );
}

/** Stands apart from the stages, since the mailed link must work whoever is signed in. */
export function ResetPassword({ token, onDone }: { token: string; onDone: () => void }) {
  return (
    <Navigation>
      <Stack.Navigator screenOptions={BARE}>
        <Stack.Screen name="ResetPassword">
          {() => <ResetPasswordScreen token={token} onDone={onDone} />}
        </Stack.Screen>
        <Stack.Screen name="ForgotPassword">
          {() => <ForgotPasswordScreen onBack={onDone} />}
        </Stack.Screen>
      </Stack.Navigator>
    </Navigation>
  );
}
