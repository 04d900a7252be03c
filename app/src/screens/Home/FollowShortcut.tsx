import { LIMITS } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormError } from '../../components/form/FormError';
import { Shortcut } from '../../components/Shortcut';
import { useFollow, useSetFollow } from '../../hooks/useFollow';
import type { Child } from '../../hooks/useWatches';

export function FollowShortcut({ child }: { child: Child }) {
  const { t } = useTranslation();
  const active = !!useFollow(child);
  const { mutate, isPending, error } = useSetFollow(child);
  return (
    <>
      <Shortcut
        icon="navigation"
        active={active}
        busy={isPending}
        label={t(active ? 'follow.stop' : 'follow.start')}
        spokenAs={active ? t('follow.stopSpoken') : undefined}
        onPress={() => mutate(active ? 0 : LIMITS.followMinutes)}
      />
      {error && (
        <View style={styles.ownLine}>
          <FormError code={error.code} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ ownLine: { width: '100%' } });
