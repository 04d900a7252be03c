import type { FamilyMember } from '@mitaine/contract';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../components/form/FieldFrame';
import { RadioList } from '../../components/RadioList';
import { relinked, type ContactValues } from './linking';

const NOBODY = 'nobody';

export function MemberField({ members }: { members: FamilyMember[] }) {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext<ContactValues>();
  const chosen = values.userId ?? NOBODY;
  const memberOf = (id: string) => members.find(({ userId }) => userId === id);
  function choose(id: string) {
    if (id !== chosen)
      void setValues(relinked(values, memberOf(id), memberOf(chosen)));
  }

  if (members.length === 0) return null;
  return (
    <FieldFrame label={t('contacts.link')} hint={t('contacts.linkHint')}>
      <RadioList
        label={t('contacts.link')}
        options={[
          ...members.map(member => ({
            value: member.userId,
            label: member.displayName,
          })),
          { value: NOBODY, label: t('contacts.noLink') },
        ]}
        value={chosen}
        onChange={choose}
      />
    </FieldFrame>
  );
}
