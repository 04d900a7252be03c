import type { Message, Thread } from '@mitaine/contract';
import { nanoid } from 'nanoid';
import type { ApiClient } from '../../api-client';
import type { Saying } from '../../watch/slices/messages';
import type { ChildKey } from '../family';
import type { SeedStep } from './context';

/** A conversation with each child and among the adults, of which the admin has yet to read the end. */
export const converse: SeedStep = async context => {
  const { admin, api, familyPath, children, watches } = context;

  /** Whoever writes has read what came before. With no child, it goes to the Family group. */
  async function write(as: ApiClient, child: ChildKey | null, body: string) {
    const watchId = child && children[child].id;
    const threads = await as<Thread[]>('GET', `${familyPath}/threads`);
    const thread = threads.find(one => one.watchId === watchId);
    const path = `${familyPath}/threads/${thread?.id}`;
    const text = { id: nanoid(), kind: 'text', body };
    const { sequence } = await as<Message>('POST', `${path}/messages`, text);
    await as('POST', `${path}/receipts`, { sequence, read: true });
  }

  async function say(child: ChildKey, saying: Saying) {
    const said = await watches[child].features.messages.send(admin.id, saying);
    if (said.state !== 'sent') throw new Error(`A ${said.kind} was refused.`);
  }

  await say('lea', { kind: 'text', body: 'Je peux aller au parc?' });
  await write(api, 'lea', 'Oui! Reviens pour 17 h, on soupe tôt.');
  await say('lea', { kind: 'voice' });
  await write(api, 'lea', 'N’oublie pas ta tuque');
  await say('lea', { kind: 'photo' });
  await say('lea', { kind: 'text', body: 'Je l’ai prêtée ⛄' });

  await write(api, 'noah', 'Bonne journée, mon grand! ❤️');

  const { grandparent, caregiver } = context;
  await write(api, null, 'Qui peut aller chercher Noah jeudi?');
  await write(caregiver.api, null, 'Je finis à 17 h, c’est trop tard?');
  await write(grandparent.api, null, 'J’y serai, avec des muffins.');
};
