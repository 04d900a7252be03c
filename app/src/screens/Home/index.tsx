import { useTranslation } from 'react-i18next';
import { NoChildPage } from '../../components/child/NoChildPage';
import { useChosenChild } from '../../contexts/ChosenChildContext';
import { ChildOnMap } from './ChildOnMap';

export function HomeScreen() {
  const { t } = useTranslation();
  const { child } = useChosenChild();
  return child ? (
    <ChildOnMap child={child} />
  ) : (
    <NoChildPage title={t('tabs.map')} />
  );
}
