import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { Gradient } from '../../components/Gradient';
import { colors, radius } from '../../styles/theme';

const CORNERS =
  'M3 49V23Q3 3 23 3h26M159 3h26q20 0 20 20v26M205 159v26q0 20-20 20h-26M49 205H23q-20 0-20-20v-26';

interface Props {
  busy: boolean;
  /** The camera's picture. */
  children: ReactNode;
}

export function ScanFrame({ busy, children }: Props) {
  const { t } = useTranslation();
  return (
    <Gradient name="night" style={styles.frame}>
      {children}
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        {busy ? (
          <ActivityIndicator
            aria-label={t('common.loading')}
            size="large"
            color={colors.onColor}
          />
        ) : (
          <Svg width={208} height={208} fill="none" strokeLinecap="round">
            <Path d={CORNERS} stroke={colors.onColor} strokeWidth={5} />
            <Path
              d="M23 104h162"
              stroke={colors.accentBright}
              strokeWidth={3}
            />
          </Svg>
        )}
      </View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 240,
    maxHeight: 400,
    borderRadius: radius.panel,
    overflow: 'hidden',
  },
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
