import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tones } from '../styles/theme';
import { Button } from './Button';
import { Notice } from './Notice';
import { Pinned } from './Pinned';
import { useIsCramped } from './useIsCramped';

/** A notice that stays on screen, within the page's margins. */
export function Banner({
  tone = 'info',
  action,
  dismiss,
  ...texts
}: ComponentProps<typeof Notice>) {
  // Large text may scroll, and must not take the way to close the banner with it.
  const actionsStay = useIsCramped();
  return (
    <View style={[styles.banner, { backgroundColor: tones[tone].ground }]}>
      <Pinned tabIndex={actionsStay ? 0 : undefined}>
        <Notice
          {...texts}
          {...(!actionsStay && { action, dismiss })}
          tone={tone}
        />
      </Pinned>
      {actionsStay && (
        <View style={styles.actions}>
          {dismiss && <Button variant="link" {...dismiss} />}
          {action && <Button variant="link" {...action} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: space.xl,
    marginBottom: space.sm,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: space.xs,
  },
});
