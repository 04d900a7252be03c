import type { Position } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useFormat } from '../../hooks/useFormat';

/** The position as text, while the map's tiles fail. */
export function UnmappedNotice({ position }: { position: Position }) {
  const { t } = useTranslation();
  const coordinates = useFormat().coordinates(position);
  return (
    <Notice
      tone="warning"
      icon="map"
      message={t('home.tilesFailed', { coordinates })}
    />
  );
}
