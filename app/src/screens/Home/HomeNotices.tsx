import type { Position } from '@mitaine/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useFormat } from '../../hooks/useFormat';
import { useMay } from '../../hooks/useMembership';
import type { Child } from '../../hooks/useWatches';
import { Newcomers } from './Newcomers';
import { PushNotice } from './PushNotice';

interface Props {
  child: Child;
  /** The position, if the map's tiles have failed. */
  unmapped: Position | null;
}

export const HomeNotices = memo(function HomeNotices({
  child,
  unmapped,
}: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const manages = useMay(child.familyId, 'manage');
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
      {manages && <Newcomers child={child} />}
    </>
  );
});
