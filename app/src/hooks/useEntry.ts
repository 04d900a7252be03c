import type {
  ResetConfirmDto,
  ResetRequestDto,
  SignInDto,
  SignUpDto,
} from '@mitaine/contract';
import { PHONE_NAME } from '../config/phone';
import { useServices } from '../contexts/ServicesContext';
import * as accounts from '../services/api/accounts';
import { useStore } from './useStore';

/** The ways into an account. Each needs a connection, and throws a `Failure`. */
export function useEntry() {
  const services = useServices();
  const { http } = services;
  return {
    wasSignedOut: useStore(services.wasSignedOut),
    wasDeleted: useStore(services.wasDeleted),
    signIn: async (credentials: SignInDto) =>
      services.beginSession(
        await accounts.signIn(http, { ...credentials, phoneName: PHONE_NAME }),
      ),
    signUp: async (account: SignUpDto) =>
      services.beginSession(
        await accounts.signUp(http, { ...account, phoneName: PHONE_NAME }),
      ),
    requestReset: (request: ResetRequestDto) =>
      accounts.requestReset(http, request),
    confirmReset: (reset: ResetConfirmDto) =>
      accounts.confirmReset(http, reset),
  };
}
