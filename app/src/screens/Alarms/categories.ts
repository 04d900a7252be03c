import type { AlarmCategory } from '@mitaine/contract';
import type { IconName } from '../../components/Icon';
import type { Tint } from '../../styles/theme';

export const CATEGORY_LOOKS: Record<
  AlarmCategory,
  { icon: IconName; tint: Tint }
> = {
  meal: { icon: 'coffee', tint: 'amber' },
  homework: { icon: 'edit-3', tint: 'blue' },
  activity: { icon: 'star', tint: 'green' },
};
