import { displaced, type LatLng } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useFormat } from '../../hooks/useFormat';
import { space } from '../../styles/theme';

const STEP_M = 25;
const ARROWS = [
  { way: 'west', icon: 'arrow-left', northM: 0, eastM: -STEP_M },
  { way: 'north', icon: 'arrow-up', northM: STEP_M, eastM: 0 },
  { way: 'south', icon: 'arrow-down', northM: -STEP_M, eastM: 0 },
  { way: 'east', icon: 'arrow-right', northM: 0, eastM: STEP_M },
] as const;

interface Props {
  centre: LatLng;
  onMove: (centre: LatLng) => void;
}

/** Moves the pin for those who cannot, or would rather not, point at the map. */
export function Arrows({ centre, onMove }: Props) {
  const { t } = useTranslation();
  const coordinates = useFormat().coordinates(centre);
  return (
    <>
      <View style={styles.arrows}>
        {ARROWS.map(({ way, icon, northM, eastM }) => (
          <IconButton
            key={way}
            icon={icon}
            label={t(`zones.editor.${way}`)}
            onPress={() => onMove(displaced(centre, northM, eastM))}
          />
        ))}
      </View>
      <AppText aria-live="polite" variant="detail" color="textSoft" center>
        {t('zones.editor.centre', { coordinates })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  arrows: { flexDirection: 'row', justifyContent: 'center', gap: space.md },
});
