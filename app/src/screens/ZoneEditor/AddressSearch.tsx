import {
  PLACE_QUERY_LENGTH,
  type FoundPlace,
  type LatLng,
} from '@mitaine/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { useIsCramped } from '../../components/useIsCramped';
import {
  colors,
  radius,
  shadows,
  sizes,
  space,
  typeScale,
} from '../../styles/theme';
import { AddressResults } from './AddressResults';

const SHORTEST_QUERY = 2;

interface Props {
  near?: LatLng;
  onChoose: (point: LatLng) => void;
}

export function AddressSearch({ near, onChoose }: Props) {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const [text, setText] = useState('');
  const [chosenLabel, setChosenLabel] = useState<string>();
  const typed = text.trim();

  function choose(place: FoundPlace) {
    setText(place.label);
    setChosenLabel(place.label);
    Keyboard.dismiss();
    onChoose(place);
  }

  return (
    <Card variant="flush" style={styles.card}>
      <View style={styles.field}>
        <TextInput
          aria-label={t('geo.search')}
          placeholder={t(
            isCramped ? 'geo.shortPlaceholder' : 'geo.placeholder',
          )}
          placeholderTextColor={colors.textSecondary}
          value={text}
          onChangeText={setText}
          maxLength={PLACE_QUERY_LENGTH}
          autoComplete="street-address"
          autoCorrect={false}
          returnKeyType="search"
          style={[styles.input, text !== '' && styles.besideClear]}
        />
        <View style={styles.glass}>
          <Icon name="search" color={colors.textSecondary} />
        </View>
        {text !== '' && (
          <Tappable
            aria-label={t('geo.clear')}
            onPress={() => setText('')}
            style={styles.clear}
          >
            <Icon name="x" color={colors.textSecondary} />
          </Tappable>
        )}
      </View>
      {typed.length >= SHORTEST_QUERY && text !== chosenLabel && (
        <AddressResults typed={typed} near={near} onChoose={choose} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    margin: space.md,
    borderRadius: radius.control,
    boxShadow: shadows.floating,
  },
  field: { justifyContent: 'center' },
  input: {
    minHeight: sizes.control,
    paddingLeft: sizes.target,
    borderRadius: radius.control,
    color: colors.text,
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
  },
  besideClear: { paddingRight: sizes.target },
  glass: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: {
    position: 'absolute',
    right: 0,
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
