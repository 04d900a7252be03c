import type { SyncState } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Chip } from './Chip';

const LOOKS = {
  pending: { icon: 'clock', tone: 'neutral' },
  synced: { icon: 'check', tone: 'success' },
  failed: { icon: 'alert-circle', tone: 'danger' },
} as const;

interface Props {
  state: SyncState;
  /** In place of the state's usual words. */
  label?: string;
  onRetry?: () => void;
}

/** Whether a setting has reached the watch. */
export function SyncMark({ state, label, onRetry }: Props) {
  const { t } = useTranslation();
  const chip = (
    <Chip label={label ?? t(`common.sync.${state}`)} {...LOOKS[state]} />
  );
  if (state !== 'failed' || !onRetry) return chip;
  return (
    <View style={styles.row}>
      <View style={styles.chip}>{chip}</View>
      <Button variant="link" label={t('common.retry')} onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%', flexDirection: 'row', alignItems: 'center' },
  chip: { flex: 1 },
});
