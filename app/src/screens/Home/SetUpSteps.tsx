import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { Action } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { useInvites } from '../../hooks/useInvites';
import { useMembers } from '../../hooks/useMembers';
import { useMay } from '../../hooks/useMembership';
import type { Child } from '../../hooks/useWatches';
import { useContacts } from '../../hooks/useWatchLists';
import { useZones } from '../../hooks/useZones';
import { colors, sizes, space } from '../../styles/theme';

function Step({ label, done, onPress }: Action & { done?: boolean }) {
  const { t } = useTranslation();
  return (
    <Tappable
      aria-label={done ? t('setUp.done', { step: label }) : label}
      onPress={() => onPress()}
      style={styles.step}
    >
      <Icon
        name={done ? 'check-circle' : 'circle'}
        color={done ? colors.success : colors.textSecondary}
      />
      <AppText
        variant="label"
        color={done ? 'textSecondary' : 'text'}
        style={styles.label}
      >
        {label}
      </AppText>
      <Icon name="chevron-right" color={colors.textSecondary} />
    </Tappable>
  );
}

function Steps({
  child: { id: watchId, familyId },
  hasContacts,
}: {
  child: Child;
  hasContacts: boolean;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasZone = useZones(familyId).records.length > 0;
  const { data: members = [] } = useMembers(familyId);
  const { data: invites = [] } = useInvites(familyId);
  const hasInvited = members.length + invites.length > 1;
  return (
    <View style={styles.steps}>
      <AppText heading aria-level={2} variant="strong" color="primary">
        {t('setUp.title')}
      </AppText>
      <Step
        label={t('setUp.zone')}
        done={hasZone}
        onPress={() =>
          navigation.navigate(hasZone ? 'Zones' : 'ZoneEditor', { familyId })
        }
      />
      <Step
        label={t('setUp.invite')}
        done={hasInvited}
        onPress={() =>
          navigation.navigate(hasInvited ? 'Members' : 'Invite', { familyId })
        }
      />
      {/* Last, since it is the step that ends the list. */}
      <Step
        label={t('setUp.contact')}
        onPress={() =>
          hasContacts
            ? navigation.navigate('Contacts', { watchId })
            : navigation.navigate('ContactEditor', { watchId, self: true })
        }
      />
    </View>
  );
}

/** What an admin has left to do after pairing. It stays until someone can call the watch. */
export const SetUpSteps = memo(function SetUpSteps({
  child,
}: {
  child: Child;
}) {
  const { kept, isLoaded } = useContacts(child);
  const isReachable = kept.some(one => one.allowVoice || one.allowVideo);
  const isAdmin = useMay(child.familyId, 'manage');
  if (!isAdmin || !isLoaded || isReachable) return null;
  return <Steps child={child} hasContacts={kept.length > 0} />;
});

const styles = StyleSheet.create({
  steps: {
    marginBottom: -space.sm,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  step: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  label: { flex: 1 },
});
