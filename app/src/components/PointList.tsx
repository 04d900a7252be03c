import { StyleSheet, View } from 'react-native';
import { colors, space, tints, type Tint } from '../styles/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { SectionHeading } from './SectionHeading';
import { useIsCramped } from './useIsCramped';

export type Point = [icon: IconName, text: string];

interface Props {
  title: string;
  points: Point[];
  tint?: Tint;
}

/** Sentences to read before acting. Unlike rows, they do not look as if they could be tapped. */
export function PointList({ title, points, tint = 'navy' }: Props) {
  const isCramped = useIsCramped();
  return (
    <View style={styles.list}>
      <SectionHeading title={title} />
      <Card role="list">
        {points.map(([icon, text], index) => (
          <View
            key={index}
            role="listitem"
            style={[styles.point, isCramped && index > 0 && styles.divided]}
          >
            {!isCramped && (
              <View style={styles.bullet}>
                <Icon name={icon} color={tints[tint]} />
              </View>
            )}
            <AppText style={styles.text}>{text}</AppText>
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  point: { flexDirection: 'row', gap: space.md },
  bullet: { paddingTop: 2 },
  divided: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  text: { flex: 1 },
});
