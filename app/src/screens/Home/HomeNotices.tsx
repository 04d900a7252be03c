import type { Position } from '@mitaine/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useFormat } from '../../hooks/useFormat';
import { PushNotice } from './PushNotice';

interface Props {
  /** The position, if the map's tiles have failed. */
  unmapped: Position | null;
}

export const HomeNotices = memo(function HomeNotices({ unmapped }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <PushNotice />
      {unmapped && (
        <Notice
          tone="warning"
          icon="map"
          message={t('home.tilesFailed', {
            coordinates: format.coordinates(unmapped),
          })}
        />
      )}
    </>
  );
});
