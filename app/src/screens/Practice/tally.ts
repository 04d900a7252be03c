import type { SosPractice } from '@mitaine/contract';
import type { TFunction } from 'i18next';

export const tallyOf = (t: TFunction, { recipients }: SosPractice) =>
  t('practice.tally', {
    count: recipients.filter(one => one.confirmedAt).length,
    total: recipients.length,
  });
