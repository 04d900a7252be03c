import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../styles/theme';
import { AppText } from '../AppText';
import { Button, type Action } from '../Button';
import { Icon, type IconName } from '../Icon';
import { useIsCramped } from '../useIsCramped';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  message: string;
  action?: Action;
}

export function EmptyView({ icon, title, message, action }: Props) {
  const isCramped = useIsCramped();
  return (
    <View style={styles.state}>
      {!isCramped && (
        <View style={styles.disc}>
          <Icon name={icon} size={32} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="title" color="primary" center>
          {title}
        </AppText>
        <AppText color="textSoft" center>
          {message}
        </AppText>
      </View>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    paddingVertical: space.xl,
    paddingHorizontal: space.sm,
  },
  disc: {
    padding: 24,
    borderRadius: radius.round,
    backgroundColor: colors.selected,
  },
  texts: { alignSelf: 'stretch', gap: space.sm },
  action: { minWidth: 160, maxWidth: '100%' },
});
