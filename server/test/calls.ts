import { addMember, fromNewAddress, newFamily, PASSWORD } from './fixtures';
import { httpClient, ok } from './http-client';
import { connectPhone } from './phone-client';
import { connectWatch } from './watch-client';
import { aContact, addTo } from './watch-settings';

/** A family whose admin may call the watch in every way, with both connected. */
export async function callingFamily(server, watchServer = server) {
  const family = await newFamily(server);
  const { admin, watch } = family;
  const contact = await addTo(
    family,
    'contacts',
    aContact({ userId: admin.id, allowVideo: true }),
  );
  const phone = await connectPhone(server, admin);
  const link = await connectWatch(watchServer, watch);

  const ringWatch = (from = phone, media = 'voice') =>
    from.request('call.ring', { watchId: watch.id, media });
  return {
    ...family,
    phone,
    link,
    contactPath: `${watch.path}/contacts/${contact.id}`,
    ringWatch,
    async ringPhone(media = 'voice') {
      await link.send('call.ring', { to: admin.id, media });
      return link.received.findLast(({ type }) => type === 'call.ring').call.id;
    },
    async talk(media = 'voice', from = phone) {
      const { id: callId } = await ringWatch(from, media);
      await link.send('call.accept', { callId });
      return callId;
    },
    /** Another member and their phone. Without `flags`, they have no contact. */
    async relative(flags?) {
      const user = await addMember(server, family);
      if (flags)
        await addTo(
          family,
          'contacts',
          aContact({ userId: user.id, ...flags }),
        );
      return { user, phone: await connectPhone(server, user) };
    },
    async secondPhone() {
      const login = { email: admin.email, password: PASSWORD };
      return connectPhone(
        server,
        await ok(
          httpClient(server).post('/auth/login', login, fromNewAddress()),
        ),
      );
    },
  };
}

export const anOffer = (callId, fields = {}) => ({
  callId,
  round: 1,
  kind: 'offer',
  sdp: 'v=0\r\n',
  ...fields,
});
