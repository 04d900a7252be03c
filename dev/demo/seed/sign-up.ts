import type { Language, SignedIn, SignUpDto } from '@mitaine/contract';
import { apiClient } from '../../api-client';
import type { PanelLogin } from '../panel-protocol';
import type { SeededMember } from './context';

export async function signUp(
  serverUrl: string,
  { email, password, displayName }: PanelLogin,
  language: Language,
): Promise<SeededMember> {
  const form: SignUpDto = { email, password, displayName, language };
  const { token, user } = await apiClient(serverUrl)<SignedIn>(
    'POST',
    '/auth/signup',
    form,
  );
  return { user, api: apiClient(serverUrl, token) };
}
