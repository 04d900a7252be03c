import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../styles/theme';
import { Card } from './Card';
import { SectionHeading } from './SectionHeading';

interface Props {
  title?: string;
  children: ReactNode;
}

/** Rows in one white card, with a line between them. */
export function ListGroup({ title, children }: Props) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View style={styles.group}>
      {!!title && <SectionHeading title={title} />}
      <Card variant="flush">
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  divided: { borderTopWidth: 1, borderTopColor: colors.sunken },
});
