import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useAccount } from '../../contexts/AccountContext';

/** Says why a family has just gone from the screens. */
export function LostFamily() {
  const { t } = useTranslation();
  const { memberships } = useAccount().me;
  const [known, setKnown] = useState(memberships);
  const lost = known.find(
    ({ familyId }) => !memberships.some(one => one.familyId === familyId),
  );

  if (!lost) {
    if (known !== memberships) setKnown(memberships);
    return null;
  }
  return (
    <Banner
      icon="users"
      message={t('members.lost', { name: lost.familyName })}
      action={{
        label: t('common.close'),
        onPress: () => setKnown(memberships),
      }}
    />
  );
}
