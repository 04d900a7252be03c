import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ChildDropdown } from '../../components/child/ChildDropdown';
import { NoChildPage } from '../../components/child/NoChildPage';
import { TileGrid } from '../../components/GradientTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { useChosenChild } from '../../contexts/ChosenChildContext';
import { useMay } from '../../hooks/useMembership';
import { ArrivalsRow } from '../Arrivals/ArrivalsRow';
import { ZonesTile } from '../Zones/ZonesTile';
import { MembersRow } from '../Members/MembersRow';
import { RingRow } from './RingRow';
import { SettingTiles } from './SettingTiles';
import { WatchCard } from './WatchCard';
import { WatchFacts } from './WatchFacts';

export function WatchScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { child } = useChosenChild();
  const editable = useMay(child?.familyId, 'manage');
  const seesLocation = useMay(child?.familyId, 'seeLocation');
  if (!child) return <NoChildPage title={t('tabs.watch')} />;

  return (
    <Page variant="tab" wash title={t('tabs.watch')} action={<ChildDropdown />}>
      <WatchCard child={child} editable={editable} />
      <TileGrid>
        <ZonesTile familyId={child.familyId} />
        <SettingTiles child={child} />
      </TileGrid>
      <ListGroup>
        <MembersRow familyId={child.familyId} />
        <ArrivalsRow child={child} />
        {seesLocation && <RingRow key={child.id} child={child} />}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="plus"
          tint="teal"
          title={t('watch.add')}
          detail={t('watch.addDetail')}
          onPress={() => navigation.navigate('PairWatch')}
        />
      </ListGroup>
      <WatchFacts child={child} editable={editable} />
    </Page>
  );
}
