import {
  SectionList,
  StyleSheet,
  View,
  type SectionListProps,
} from 'react-native';
import type { ReactElement, RefObject } from 'react';
import { colors, space } from '../styles/theme';
import { Card } from './Card';
import { SectionHeading } from './SectionHeading';

/** A heading and its rows, each with its key. */
export interface RowGroup {
  title: string;
  data: ReactElement[];
}

export type GroupedListRef = RefObject<SectionList<
  ReactElement,
  RowGroup
> | null>;

type Props = Pick<
  SectionListProps<ReactElement, RowGroup>,
  'sections' | 'onEndReached' | 'ListHeaderComponent' | 'ListFooterComponent'
> & { ref?: GroupedListRef };

/** Looks like a `ListGroup` for each section, but draws only the rows near the screen. */
export function GroupedList(list: Props) {
  return (
    <SectionList
      {...list}
      tabIndex={0}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section }) => (
        <SectionHeading title={section.title} />
      )}
      renderItem={({ item, index, section }) => (
        <CardSlice
          row={item}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
        />
      )}
      style={styles.list}
      contentContainerStyle={styles.rows}
    />
  );
}

interface SliceProps {
  row: ReactElement;
  isFirst: boolean;
  isLast: boolean;
}

function CardSlice({ row, isFirst, isLast }: SliceProps) {
  return (
    <View
      style={[styles.slice, isFirst && styles.first, isLast && styles.last]}
    >
      <Card
        variant="flush"
        style={[!isFirst && styles.openAbove, !isLast && styles.openBelow]}
      >
        {row}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  // Out to the screen's edges, so that the cards' shadows are not cut.
  list: { flex: 1, marginHorizontal: -space.xl },
  rows: { paddingHorizontal: space.xl },
  // Keeps a row's shadow off its neighbours.
  slice: {
    overflow: 'hidden',
    marginHorizontal: -space.xl,
    paddingHorizontal: space.xl,
  },
  first: { paddingTop: space.sm },
  last: { paddingBottom: space.lg },
  openAbove: {
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
    borderTopWidth: 1,
    borderTopColor: colors.sunken,
  },
  openBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
