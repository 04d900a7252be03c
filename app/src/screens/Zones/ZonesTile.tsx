import { LIMITS } from '@mitaine/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { GradientTile } from '../../components/GradientTile';
import { useZones } from '../../hooks/useZones';

export function ZonesTile({ familyId }: { familyId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { records, isLoaded } = useZones(familyId);
  const count = { used: records.length, limit: LIMITS.zonesPerFamily };
  return (
    <GradientTile
      icon="shield"
      title={t('zones.tile')}
      detail={isLoaded ? t('zones.used', count) : undefined}
      onPress={() => navigation.navigate('Zones', { familyId })}
    />
  );
}
