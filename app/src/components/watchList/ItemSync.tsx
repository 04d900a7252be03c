import type { WatchItem } from '@mitaine/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRetrySync } from '../../hooks/useWatchSync';
import type { Shown } from '../../services/outbox/effects';
import { space } from '../../styles/theme';
import { FormError } from '../form/FormError';
import { SyncMark } from '../SyncMark';
import { WaitingMark } from '../WaitingMark';
import { useManagedWatch } from './forWatch';

/** An item that only the server keeps has no sync state. */
export type ListedItem = Partial<WatchItem> & { id: string };

interface Props {
  item: Shown<ListedItem>;
  /** Chips that share the mark's lines. */
  children?: ReactNode;
}

/** Under an item: whether its last edit is still on the phone, on its way, or on the watch. */
export function ItemSync({ item, children }: Props) {
  const { t } = useTranslation();
  const { child, editable } = useManagedWatch();
  const { retry, failure } = useRetrySync(child);
  const hasFailed = item.syncState === 'failed';
  const removal = t(hasFailed ? 'watchList.stillThere' : 'watchList.removing');
  if (!item.waiting && !item.syncState && !children) return null;
  return (
    <View style={styles.foot}>
      <View style={styles.chips}>
        {children}
        {item.waiting && <WaitingMark />}
        {!item.waiting && item.syncState && (
          <SyncMark
            state={item.syncState}
            label={item.removing ? removal : undefined}
            onRetry={editable ? retry : undefined}
          />
        )}
      </View>
      {hasFailed && <FormError code={failure} />}
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
