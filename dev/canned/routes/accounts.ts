import {
  EmailChangeDto,
  MeChangesDto,
  PasswordChangeDto,
  PushTokenDto,
  ResetConfirmDto,
  ResetRequestDto,
  SignInDto,
  SignUpDto,
  type Me,
  type SignedIn,
  type SignIn,
  type SupportContact,
} from '@mitaine/contract';
import { aUser, RESET_CODE } from '../records';
import { checked, Refusal, type Routes } from '../routing';
import type { World } from '../world';

const accountOf = (world: World, email: string) =>
  world.accounts.find(({ user }) => user.email === email);

function unlocked(world: World, user: Me, password: string) {
  const account = accountOf(world, user.email);
  if (account?.password === password) return account;
  throw new Refusal('invalid_input', { password: 'wrong_password' });
}

export const accounts: Routes = {
  'POST /auth/signup': ({ world, body }): SignedIn => {
    const { password, ...fields } = checked(SignUpDto, body);
    if (accountOf(world, fields.email)) {
      throw new Refusal('email_taken', { email: 'email_taken' });
    }
    const user = aUser({ ...fields, emailConfirmed: false });
    world.accounts.push({ user, password });
    return { token: world.issueToken(user), user };
  },

  'POST /auth/login': ({ world, body }): SignedIn => {
    const { email, password } = checked(SignInDto, body);
    const account = accountOf(world, email);
    if (account?.password !== password) throw new Refusal('wrong_credentials');
    return { token: world.issueToken(account.user), user: account.user };
  },

  'POST /auth/refresh': ({ world, user }) => ({
    token: world.issueToken(user()),
  }),

  'POST /auth/logout': ({ world, token }) => void world.tokens.delete(token),

  'POST /auth/reset': ({ body }) => void checked(ResetRequestDto, body),

  'POST /auth/reset/confirm': ({ world, body }) => {
    const { email, code, password } = checked(ResetConfirmDto, body);
    const account = accountOf(world, email);
    if (!account || code !== RESET_CODE) {
      throw new Refusal('invalid_input', { code: 'wrong_code' });
    }
    account.password = password;
  },

  'GET /support': (): SupportContact => ({
    email: 'soutien@mitaine.example',
    phone: '+15145550100',
    privacyOfficerEmail: 'vieprivee@mitaine.example',
  }),

  'POST /me/confirmation': ({ user }) => void user(),

  'PUT /me/email': ({ world, user, body }): Me => {
    const { email, password } = checked(EmailChangeDto, body);
    unlocked(world, user(), password);
    return Object.assign(user(), { email, emailConfirmed: false });
  },

  'PUT /me/password': ({ world, user, body }) => {
    const { password, newPassword } = checked(PasswordChangeDto, body);
    unlocked(world, user(), password).password = newPassword;
  },

  'GET /me/sign-ins': ({ user }): SignIn[] => [
    {
      id: user().id,
      phoneName: 'iPhone',
      createdAt: user().createdAt,
      current: true,
    },
  ],

  'GET /me': ({ user }): Me => user(),

  'PATCH /me': ({ user, body }): Me => {
    const changes = checked(MeChangesDto, body);
    const notifications = { ...user().notifications, ...changes.notifications };
    return Object.assign(user(), changes, { notifications });
  },

  'PUT /me/push-tokens': ({ user, body }) => {
    user();
    checked(PushTokenDto, body);
  },
};
