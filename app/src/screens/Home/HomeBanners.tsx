import type { Position } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppBanners } from '../../components/AppBanners';
import { Banner } from '../../components/Banner';
import { useFormat } from '../../utils/useFormat';
import { PushBanner } from './PushBanner';

interface Props {
  position: Position | null;
  tilesFailed: boolean;
}

export function HomeBanners({ position, tilesFailed }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View>
      <AppBanners />
      <PushBanner />
      {tilesFailed && position && (
        <Banner
          tone="warning"
          icon="map"
          message={t('home.tilesFailed', {
            coordinates: format.coordinates(position),
          })}
        />
      )}
    </View>
  );
}
