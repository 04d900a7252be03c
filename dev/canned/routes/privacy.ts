import { PasswordDto, type Watch } from '@mitaine/contract';
import { checked, found, Refusal, type Routes } from '../routing';

export const privacy: Routes = {
  'DELETE /me': ({ world, user, body }) => {
    const me = user();
    const index = world.accounts.findIndex(account => account.user === me);
    if (
      world.accounts[index]?.password !== checked(PasswordDto, body).password
    ) {
      throw new Refusal('invalid_input', { password: 'wrong_password' });
    }
    world.accounts.splice(index, 1);
    for (const [token, owner] of world.tokens)
      if (owner === me) world.tokens.delete(token);
  },

  'DELETE /families/:familyId/watches/:watchId': ({ world, param }) => {
    const all = world.list<Watch>(`/families/${param('familyId')}/watches`);
    all.splice(all.indexOf(found(all, param('watchId'))), 1);
  },
};
