import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, space, type Tint } from '../styles/theme';
import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Tappable } from './Tappable';
import { ToggleTrack } from './Toggle';
import { useIsCramped } from './useIsCramped';

export interface RowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tint?: Tint;
  /** In place of the icon tile: an avatar, a number. */
  leading?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  /** Keeps `trailing` on the title's line, which leaves the detail the whole width. */
  trailsTitle?: boolean;
  destructive?: boolean;
  /** Under the detail: a chip. Never another control. */
  children?: ReactNode;
}

function RowContent({
  title,
  detail,
  icon,
  destructive,
  tint = destructive ? 'red' : 'navy',
  leading,
  value,
  trailing,
  trailsTitle,
  children,
}: RowProps) {
  const isCramped = useIsCramped();
  const titleText = (
    <AppText variant="strong" color={destructive ? 'danger' : 'text'}>
      {title}
    </AppText>
  );
  const texts = (
    <>
      {trailsTitle && !isCramped ? (
        <View style={styles.titleLine}>
          <View style={styles.texts}>{titleText}</View>
          {trailing}
        </View>
      ) : (
        titleText
      )}
      {!!detail && (
        <AppText variant="detail" color="textSecondary">
          {detail}
        </AppText>
      )}
      {children}
    </>
  );
  const valueText = !!value && (
    <AppText
      variant="detail"
      color="textSecondary"
      style={!isCramped && styles.value}
    >
      {value}
    </AppText>
  );

  // Large text needs the whole width: the icon, which only decorates, goes, and the rest stacks.
  if (isCramped) {
    return (
      <View style={styles.stacked}>
        {!!leading && (
          <View style={styles.marks}>
            {leading}
            {trailing}
          </View>
        )}
        {texts}
        {valueText}
        {!leading && trailing}
      </View>
    );
  }
  return (
    <>
      {icon ? <IconTile icon={icon} tint={tint} /> : leading}
      <View style={styles.texts}>{texts}</View>
      {valueText}
      {!trailsTitle && trailing}
    </>
  );
}

interface ListRowProps extends RowProps {
  onPress?: () => void;
  /** False for a row that acts at once and opens nothing. */
  chevron?: boolean;
  /** Offers a screen reader what others do by a gesture. */
  spokenAction?: Action;
}

export function ListRow({
  onPress,
  chevron = true,
  spokenAction,
  ...row
}: ListRowProps) {
  const style = [styles.row, useIsCramped() && styles.tight];
  if (!onPress) {
    return (
      <View style={style}>
        <RowContent {...row} />
      </View>
    );
  }
  return (
    <Tappable
      onPress={() => onPress()}
      accessibilityActions={
        spokenAction && [{ name: 'gesture', label: spokenAction.label }]
      }
      onAccessibilityAction={spokenAction?.onPress}
      style={style}
    >
      <RowContent {...row} />
      {chevron && !row.destructive && (
        <Icon name="chevron-right" color={colors.textSecondary} />
      )}
    </Tappable>
  );
}

interface ToggleRowProps extends RowProps {
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** Disables the row, and takes the place of its detail. */
  disabledReason?: string;
}

/** The whole row is the switch. */
export function ToggleRow({
  checked,
  onChange,
  disabledReason,
  ...row
}: ToggleRowProps) {
  const isCramped = useIsCramped();
  return (
    <Tappable
      role="switch"
      aria-checked={checked}
      disabled={!!disabledReason}
      onPress={() => onChange(!checked)}
      style={[styles.row, isCramped && [styles.tight, styles.wrapped]]}
    >
      <RowContent {...row} detail={disabledReason ?? row.detail} />
      <ToggleTrack checked={checked} disabled={!!disabledReason} />
    </Tappable>
  );
}

interface RadioRowProps extends RowProps {
  checked: boolean;
  onPress: () => void;
}

export function RadioRow({ checked, onPress, ...row }: RadioRowProps) {
  const isCramped = useIsCramped();
  return (
    <Tappable
      role="radio"
      aria-checked={checked}
      onPress={() => onPress()}
      style={[styles.row, isCramped && styles.tight]}
    >
      <RowContent {...row} />
      <Icon
        name={checked ? 'check-circle' : 'circle'}
        color={checked ? colors.primary : colors.textSecondary}
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  tight: { gap: space.xs, paddingHorizontal: space.md },
  wrapped: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  stacked: { flexGrow: 1, flexShrink: 1 },
  marks: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: space.xs,
  },
  value: { maxWidth: '45%', textAlign: 'right' },
});
