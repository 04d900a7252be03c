import type { FoundPlace, LatLng } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { usePlaceSearch } from '../../hooks/useGeo';
import { failureCode } from '../../services/api/failure';
import { colors, sizes, space } from '../../styles/theme';

/** As many as fit above the keyboard on a small phone. */
const SHOWN = 5;

interface Props {
  typed: string;
  near?: LatLng;
  onChoose: (place: FoundPlace) => void;
}

export function AddressResults({ typed, near, onChoose }: Props) {
  const { t } = useTranslation();
  const { data: places, error } = usePlaceSearch(typed, near);

  if (!places?.length) {
    const failure =
      error && (failureCode(error) === 'offline' ? 'offline' : 'failed');
    return (
      <View role="status" style={styles.row}>
        <AppText variant="detail" color="textSecondary" style={styles.text}>
          {t(`geo.${failure ?? (places ? 'none' : 'searching')}`)}
        </AppText>
      </View>
    );
  }
  return places.slice(0, SHOWN).map(place => (
    <Tappable
      key={place.label}
      onPress={() => onChoose(place)}
      style={styles.row}
    >
      <Icon
        name={place.kind === 'address' ? 'map-pin' : 'map'}
        color={colors.accent}
      />
      <AppText variant="detail" style={styles.text}>
        {place.label}
      </AppText>
    </Tappable>
  ));
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.target,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  text: { flex: 1 },
});
