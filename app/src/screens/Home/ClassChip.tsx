import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { useClassMode } from '../../hooks/useClassMode';
import type { Child } from '../../hooks/useWatches';

export const ClassChip = memo(function ClassChip({ child }: { child: Child }) {
  const { t } = useTranslation();
  const { inClass } = useClassMode(child);
  if (!inClass) return null;
  return (
    <Chip
      icon="book-open"
      tone="info"
      label={t('classMode.until', { time: inClass.end })}
    />
  );
});
