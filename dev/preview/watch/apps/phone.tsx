import { CALL_ICONS } from '@mitaine/app/src/components/call/icons';
import { allowsCall, CALL_MEDIA } from '@mitaine/contract';
import styles from '../call.module.css';
import face from '../face.module.css';
import { RoundKey } from '../RoundKey';
import type { WatchApp, WatchProps } from '../types';
import { PAGE_ID } from '../useCallMedia';

/** Only members: a real watch dials a plain number over LTE, which the simulated one lacks. */
function Screen({ watch, act }: WatchProps) {
  const rows = watch.phonebook.contacts.flatMap(contact => {
    const { id, name, userId: to } = contact;
    const allowed = CALL_MEDIA.filter(media => allowsCall(contact, media));
    if (!to || allowed.length === 0) return [];
    return (
      <div key={id} className={styles.contact}>
        <strong>{name}</strong>
        {allowed.map(media => (
          <RoundKey
            key={media}
            icon={CALL_ICONS[media]}
            label={`Call ${name} by ${media}`}
            onClick={() =>
              act({
                feature: 'calls',
                type: 'dial',
                to,
                media,
                pageId: PAGE_ID,
              })
            }
          />
        ))}
      </div>
    );
  });
  if (rows.length > 0) return rows;
  return (
    <p className={`${face.centered} ${face.dim}`}>No family to call yet</p>
  );
}

export const phone: WatchApp = {
  name: 'Calls',
  icon: 'phone',
  color: '#15803D',
  opensInClass: true,
  Screen,
};
