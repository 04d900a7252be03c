import { displayPhone } from '@mitaine/contract';
import { Lines } from '../Lines';
import type { WatchApp, WatchProps } from '../types';

function Screen({ watch }: WatchProps) {
  const lines = watch.phonebook.contacts.map(contact => ({
    id: contact.id,
    title: contact.name,
    detail:
      displayPhone(contact.phone) + (contact.isEmergency ? ' · emergency' : ''),
  }));
  return <Lines lines={lines} whenEmpty="No contacts yet" />;
}

export const contacts: WatchApp = {
  name: 'Contacts',
  icon: 'book',
  color: '#0F766E',
  Screen,
};
