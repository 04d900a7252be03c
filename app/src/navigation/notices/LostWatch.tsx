import { skipToken, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { shortName } from '../../components/child/shortName';
import { useSession } from '../../contexts/SessionContext';
import { keys } from '../../services/cache/keys';

/** Says why a child has just gone from the screens. */
export function LostWatch() {
  const { t } = useTranslation();
  const { client } = useSession().cache;
  const queryKey = keys.unpairedChildren;
  const { data: [name, ...others] = [] } = useQuery<string[]>({
    queryKey,
    queryFn: skipToken,
  });

  if (!name) return null;
  return (
    <Banner
      tone="warning"
      icon="watch"
      message={t('unpair.done', { name: shortName(name) })}
      action={{
        label: t('common.close'),
        onPress: () => void client.setQueryData(queryKey, others),
      }}
    />
  );
}
