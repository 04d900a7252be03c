import type { Position } from '@mitaine/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppBanners } from '../../components/AppBanners';
import { Banner } from '../../components/Banner';
import { useFormat } from '../../hooks/useFormat';
import { PushBanner } from './PushBanner';

interface Props {
  /** The position, if the map's tiles have failed. */
  unmapped: Position | null;
}

export const HomeBanners = memo(function HomeBanners({ unmapped }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View>
      <AppBanners />
      <PushBanner />
      {unmapped && (
        <Banner
          tone="warning"
          icon="map"
          message={t('home.tilesFailed', {
            coordinates: format.coordinates(unmapped),
          })}
        />
      )}
    </View>
  );
});
