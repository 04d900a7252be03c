import { useState } from 'react';
import type { AuthScreenProps } from '../../navigation/types';
import { AddressStep } from './AddressStep';
import { ConfirmSteps } from './ConfirmSteps';

/** The address, then the code mailed to it, then the new password. */
export function ResetPasswordScreen({
  navigation,
  route,
}: AuthScreenProps<'ResetPassword'>) {
  const [{ email, isSent }, setRequest] = useState({
    email: route.params.email,
    isSent: false,
  });

  return isSent ? (
    <ConfirmSteps
      email={email}
      onBack={() => setRequest({ email, isSent: false })}
      onSignInFailed={() =>
        navigation.popTo('SignIn', { passwordChanged: true })
      }
    />
  ) : (
    <AddressStep
      email={email}
      onSent={to => setRequest({ email: to, isSent: true })}
    />
  );
}
