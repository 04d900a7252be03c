import { SECOND } from '@mitaine/contract';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { ChildPortrait } from '../../components/child/ChildPortrait';
import { shortName } from '../../components/child/shortName';
import { Gradient } from '../../components/Gradient';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { useIsCramped } from '../../components/useIsCramped';
import type { ShownCall } from '../../contexts/CallContext';
import { useBackButton } from '../../hooks/useBackButton';
import { colors, radius, sizes, space, textGrowth } from '../../styles/theme';
import { CallKeys } from './CallKeys';
import { leavesByItself } from './outcomes';
import { OwnPicture, TheirPicture } from './Pictures';
import { useCallStatus } from './useCallStatus';

const PASSING_MS = 2 * SECOND;
const TEXT = { color: 'onColor', center: true } as const;
const BAR_TEXT = { ...TEXT, maxFontSizeMultiplier: textGrowth.bar };

/** The pictures then take the middle, and the heading goes to the top. */
const isFilming = ({ view }: ShownCall) =>
  Boolean(view.ownVideo ?? view.theirVideo);

function Heading({ compact, ...shown }: ShownCall & { compact?: boolean }) {
  const text = compact ? BAR_TEXT : TEXT;
  return (
    <View style={styles.heading}>
      {shown.child && (
        <AppText
          {...text}
          heading
          variant={compact ? 'title' : 'largeTitle'}
          numberOfLines={1}
        >
          {shortName(shown.child.childName)}
        </AppText>
      )}
      <AppText
        {...text}
        variant={shown.view.outcome ? 'title' : 'body'}
        // A screen reader must not count the seconds aloud.
        aria-live={shown.view.stage === 'active' ? 'off' : 'assertive'}
        style={styles.status}
      >
        {useCallStatus(shown)}
      </AppText>
    </View>
  );
}

function Correspondent(shown: ShownCall) {
  const { t } = useTranslation();
  const {
    child,
    view: { outcome },
  } = shown;
  const isCramped = useIsCramped();
  const adviceNeedsRoom = isCramped && !!outcome;
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.correspondent}>
      {child && !adviceNeedsRoom && (
        <View style={styles.halo}>
          <ChildPortrait child={child} size={isCramped ? 64 : 112} />
        </View>
      )}
      {!isFilming(shown) && <Heading {...shown} />}
      {outcome && !leavesByItself(outcome) && (
        <AppText {...TEXT}>{t(`calls.advice.${outcome}`)}</AppText>
      )}
    </ScrollView>
  );
}

export function CallScreen(shown: ShownCall) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { call, view } = shown;
  const isOver = view.stage === 'over';
  const picture = view.stage === 'active' ? view.theirVideo : null;

  useEffect(() => Keyboard.dismiss(), []);

  useBackButton(() => (isOver ? call.dismiss() : call.setMinimized(true)));

  useEffect(() => {
    if (!leavesByItself(view.outcome)) return;
    const timer = setTimeout(call.dismiss, PASSING_MS);
    return () => clearTimeout(timer);
  }, [call, view.outcome]);

  return (
    <Gradient
      name="night"
      role="dialog"
      aria-label={t(`calls.kind.${call.media}`)}
      style={[
        StyleSheet.absoluteFill,
        { paddingTop: insets.top, paddingBottom: insets.bottom + space.xl },
      ]}
    >
      <StatusBar style="light" />
      {!isOver && (
        <View style={styles.top}>
          <IconButton
            icon="chevron-down"
            variant="onColor"
            label={t('calls.minimize')}
            onPress={() => call.setMinimized(true)}
          />
          <View style={styles.title}>
            {isFilming(shown) ? (
              <Heading {...shown} compact />
            ) : (
              <AppText {...BAR_TEXT} variant="detail">
                {t('calls.private')}
              </AppText>
            )}
          </View>
        </View>
      )}
      <View style={styles.stage}>
        {picture ? (
          <TheirPicture video={picture} />
        ) : (
          <Correspondent {...shown} />
        )}
        <OwnPicture {...view} />
      </View>
      {call.media === 'video' && view.stage === 'active' && !view.ownVideo && (
        <View style={styles.notice}>
          <Notice
            tone="warning"
            icon="video-off"
            message={t('calls.noCamera')}
          />
        </View>
      )}
      <CallKeys {...shown} />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
  },
  title: { flex: 1, marginRight: sizes.target, paddingHorizontal: space.xs },
  heading: { alignSelf: 'stretch', gap: space.xs },
  status: { fontVariant: ['tabular-nums'] },
  stage: { flex: 1 },
  correspondent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xl,
  },
  halo: {
    padding: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.onColorVeil,
  },
  notice: { paddingHorizontal: space.xl },
});
