import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../styles/theme';
import { Pinned } from './AppText';
import { Notice } from './Notice';

/** A notice pinned at the top of a screen, within the page's margins. */
export function Banner(notice: ComponentProps<typeof Notice>) {
  return (
    <View style={styles.banner}>
      <Pinned>
        <Notice {...notice} />
      </Pinned>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.xl, marginBottom: space.sm },
});
