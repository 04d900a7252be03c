import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '../styles/theme';
import { Notice } from './Notice';
import { Pinned } from './Pinned';

/** A notice that stays on screen, within the page's margins. */
export function Banner(notice: ComponentProps<typeof Notice>) {
  return (
    <Pinned style={styles.banner}>
      <Notice {...notice} />
    </Pinned>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: space.xl,
    marginBottom: space.sm,
    borderRadius: radius.control,
  },
});
