import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { AppBanners } from '../../components/AppBanners';
import { EmptyView } from '../../components/states/EmptyView';
import { QueryView } from '../../components/states/QueryView';
import { useClearance } from '../../components/useClearance';
import { useChosenChild } from '../../contexts/ChosenChildContext';
import { useThreads } from '../../hooks/useThreads';
import type { FamilyScreenProps } from '../../navigation/types';
import { colors } from '../../styles/theme';
import { Conversation } from './Conversation';
import { ThreadTop } from './ThreadTop';

export function ThreadScreen({ route }: FamilyScreenProps<'Thread'>) {
  const { t } = useTranslation();
  const { familyId, watchId = null } = route.params;
  const child = useChosenChild().watches.find(({ id }) => id === watchId);
  const { top } = useClearance();

  const closed = (
    <EmptyView
      icon="lock"
      title={t('messages.closed.title')}
      message={
        child
          ? t('messages.closed.notAContact', { name: child.childName })
          : t('messages.closed.gone')
      }
    />
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: top }]}
    >
      <ThreadTop familyId={familyId} child={child} isGroup={!watchId} />
      <AppBanners />
      <QueryView query={useThreads()}>
        {threads => {
          const thread = threads.find(
            one => one.familyId === familyId && one.watchId === watchId,
          );
          if (!thread) return closed;
          return <Conversation key={thread.id} thread={thread} child={child} />;
        }}
      </QueryView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
});
