import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BackButton } from '../../components/BackButton';
import { ChildPortrait } from '../../components/child/ChildPortrait';
import { GroupPortrait } from '../../components/GroupPortrait';
import { useIsNarrow } from '../../components/useIsNarrow';
import { useAccount } from '../../contexts/AccountContext';
import type { Child } from '../../hooks/useWatches';
import { useWatchLink } from '../../hooks/useWatchNow';
import { colors, space, type ColorName, textGrowth } from '../../styles/theme';
import { groupName } from '../../utils/messageWording';
import { CallButtons } from './CallButtons';

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: textGrowth.bar };

function Title(props: { name: string; detail?: string; color?: ColorName }) {
  const { name, detail, color = 'textSecondary' } = props;
  return (
    <View style={styles.title}>
      <AppText heading variant="strong" {...ONE_LINE}>
        {name}
      </AppText>
      {!!detail && (
        <AppText variant="detail" color={color} {...ONE_LINE}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

function WithChild({ child }: { child: Child }) {
  const { t } = useTranslation();
  const { link } = useWatchLink(child);
  const nameNeedsRoom = useIsNarrow();
  return (
    <>
      {!nameNeedsRoom && <ChildPortrait child={child} />}
      <Title
        name={child.childName}
        detail={link === 'unknown' ? undefined : t(`messages.link.${link}`)}
        color={link === 'online' ? 'success' : undefined}
      />
      <CallButtons child={child} />
    </>
  );
}

function WithFamily({ familyId }: { familyId: string }) {
  const { t } = useTranslation();
  const { me } = useAccount();
  return (
    <>
      <GroupPortrait />
      <Title name={groupName(t, me, familyId)} detail={t('messages.adults')} />
    </>
  );
}

interface Props {
  familyId: string;
  child?: Child;
  isGroup: boolean;
}

export function ThreadTop({ familyId, child, isGroup }: Props) {
  return (
    <View style={styles.top}>
      <BackButton />
      {child && <WithChild child={child} />}
      {isGroup && <WithFamily familyId={familyId} />}
    </View>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginBottom: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  title: { flex: 1 },
});
