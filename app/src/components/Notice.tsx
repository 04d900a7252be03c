import { StyleSheet, View } from 'react-native';
import { radius, space, tones, type Tone } from '../styles/theme';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { useIsCramped } from './useIsCramped';

const ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  info: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
};

const URGENT: Tone[] = ['warning', 'danger'];

/** Beside an action, a longer message would be a narrow column. */
const LONG = 70;

interface Props {
  message: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  /** Turns `action` down. */
  dismiss?: Action;
}

export function Notice({
  message,
  detail,
  tone = 'info',
  icon = ICONS[tone],
  action,
  dismiss,
}: Props) {
  const { ground, ink } = tones[tone];
  const isCramped = useIsCramped();
  const isLong = message.length > LONG;
  // An aside or a paragraph in bold would shout over the screen that it explains.
  const isQuiet = tone === 'neutral' || (isLong && !URGENT.includes(tone));
  const alone = isQuiet ? 'detail' : 'chip';
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: ground }]}
    >
      {!isCramped && <Icon name={icon} size={16} color={ink} />}
      <View
        style={[styles.texts, (isLong || isCramped || dismiss) && styles.wide]}
      >
        <AppText variant={detail ? 'label' : alone} style={{ color: ink }}>
          {message}
        </AppText>
        {!!detail && (
          <AppText variant="detail" style={{ color: ink }}>
            {detail}
          </AppText>
        )}
      </View>
      {dismiss && <Button variant="link" {...dismiss} />}
      {action && <Button variant="link" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    // With large text, the action moves under the message.
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: 10,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  texts: { flexGrow: 1, flexBasis: '50%', gap: 2, paddingVertical: 10 },
  wide: { flexBasis: '85%' },
});
