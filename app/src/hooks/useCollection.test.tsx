import { Field, name } from '@mitaine/contract';
import { collectionRoutes } from '@mitaine/dev/canned/routes/collection';
import { Refusal } from '@mitaine/dev/canned/routing';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, waitFor } from '@testing-library/react-native';
import { setUpPhone } from '../../test/phone';
import { useSession } from '../contexts/SessionContext';
import { familyCollection } from '../services/collection';
import { useCollection } from './useCollection';
import { useOutboxItems } from './useOutbox';

const PETS = '/families/:familyId/pets';

class PetDto {
  @Field(name) name;
}

async function mountPets() {
  const phone = await setUpPhone({ routes: collectionRoutes(PETS, PetDto) });
  const collection = familyCollection(phone.world.familyId, 'pets');
  const stored = phone.world.list(collection.path);
  const pets = await phone.mount(function usePets() {
    return {
      ...useCollection(collection),
      queued: useOutboxItems(),
      outbox: useSession().outbox,
    };
  });
  await waitFor(() => expect(pets.current.isLoaded).toBe(true));
  const untilQueued = count =>
    waitFor(() => expect(pets.current.queued).toHaveLength(count));
  const create = petName =>
    act(() => pets.current.create({ name: petName }, petName));
  return { ...phone, pets, stored, untilQueued, create };
}

test('a record made, renamed and removed offline is sent in order under the server’s id', async () => {
  const { pets, stored, create, setOnline, untilQueued } = await mountPets();
  await setOnline(false);
  await create('Biscuit');
  await create('Moka');
  const [biscuit, moka] = pets.current.records;
  await act(() =>
    pets.current.update(biscuit.id, { name: 'Caramel' }, 'Biscuit'),
  );
  await act(() => pets.current.remove(moka.id, 'Moka'));
  expect(pets.current.records).toEqual([
    { id: biscuit.id, name: 'Caramel', waiting: true },
  ]);

  await setOnline(true);
  await untilQueued(0);
  expect(stored).toEqual([
    { id: expect.not.stringMatching(biscuit.id), name: 'Caramel' },
  ]);
  expect(pets.current.records).toEqual(stored);
  expect(pets.current.find(biscuit.id)).toEqual(stored[0]);
});

test('a write whose answer was lost is repeated under its key, and made once', async () => {
  const { pets, stored, create, server, untilQueued } = await mountPets();
  server.intercept(`POST ${PETS}`, handle => handle() && 'lost');
  await create('Biscuit');
  await untilQueued(0);
  expect(server.received(`POST ${PETS}`)).toHaveLength(2);
  expect(stored).toHaveLength(1);
  expect(pets.current.records).toEqual(stored);
});

test('a waiting edit stays on screen when the list is refetched', async () => {
  const { pets, stored, create, server, world } = await mountPets();
  server.intercept(`POST ${PETS}`, () => new Promise(() => {}));
  await create('Biscuit');
  stored.push({ id: 'theirs', name: 'Moka' });
  await server.play([
    'family.changed',
    { familyId: world.familyId, subject: 'pets' },
  ]);
  await waitFor(() =>
    expect(pets.current.records).toMatchObject([
      { name: 'Moka' },
      { name: 'Biscuit', waiting: true },
    ]),
  );
});

test('a refused edit steps back, holds up only its own record, and stays until dismissed', async () => {
  const { pets, stored, create, setOnline, untilQueued } = await mountPets();
  await setOnline(false);
  await create('');
  await act(() =>
    pets.current.update(pets.current.records[0].id, { name: 'Rex' }, ''),
  );
  await create('Moka');
  await setOnline(true);

  await untilQueued(2);
  expect(stored).toMatchObject([{ name: 'Moka' }]);
  expect(pets.current.records).toEqual(stored);
  const [refused] = pets.current.queued;
  expect(refused.refusal).toEqual({
    code: 'invalid_input',
    fields: { name: 'required' },
  });

  await act(() => pets.current.outbox.dismiss(refused));
  expect(pets.current.queued).toEqual([]);
});

test('an edit that keeps crashing the server is set aside for those behind it', async () => {
  const { pets, stored, create, server } = await mountPets();
  for (let crash = 0; crash < 5; crash++) {
    server.intercept(`POST ${PETS}`, () => {
      throw new Refusal('server_error');
    });
  }
  await create('Biscuit');
  await create('Moka');
  await waitFor(() => {
    pets.current.outbox.flush();
    expect(pets.current.queued).toMatchObject([
      { refusal: { code: 'server_error' } },
    ]);
  });
  expect(stored).toMatchObject([{ name: 'Moka' }]);
});

test('an edit that cannot be put on disk fails, and is not shown as waiting', async () => {
  const { pets } = await mountPets();
  jest
    .mocked(AsyncStorage.setItem)
    .mockRejectedValueOnce(new Error('disk full'));
  await expect(
    pets.current.create({ name: 'Biscuit' }, 'Biscuit'),
  ).rejects.toThrow('disk full');
  expect(pets.current.outbox.items.get()).toEqual([]);
});
