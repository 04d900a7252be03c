import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ChildPortrait } from '../../components/child/ChildPortrait';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { WaitingMark } from '../../components/WaitingMark';
import { useChosenChild } from '../../contexts/ChosenChildContext';
import { useConnection } from '../../hooks/useConnection';
import { useMay } from '../../hooks/useMembership';
import type { Child } from '../../hooks/useWatches';

function ChildRow({ child }: { child: Child }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const manages = useMay(child.familyId, 'manage');
  const isHeldUp = useConnection() !== 'online' && child.waiting;
  const open = () => navigation.navigate('Child', { watchId: child.id });
  return (
    <ListRow
      leading={<ChildPortrait child={child} size={36} />}
      title={child.childName}
      detail={t(manages ? 'childProfile.detail' : 'childProfile.readOnly')}
      onPress={manages ? open : undefined}
    >
      {isHeldUp && <WaitingMark />}
    </ListRow>
  );
}

export function WatchRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { watches } = useChosenChild();
  return (
    <ListGroup title={t('settings.watches')}>
      {watches.map(child => (
        <ChildRow key={child.id} child={child} />
      ))}
      <ListRow
        icon="plus"
        tint="teal"
        title={t('settings.addWatch')}
        detail={t('settings.addWatchDetail')}
        onPress={() =>
          navigation.navigate('PairWatch', undefined, { pop: true })
        }
      />
    </ListGroup>
  );
}
