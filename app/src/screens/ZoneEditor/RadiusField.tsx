import { LIMITS } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useFormField } from '../../components/form/useFormField';
import { Slider } from '../../components/Slider';
import { useFormat } from '../../hooks/useFormat';
import { space } from '../../styles/theme';

const STEP_M = 25;

export function RadiusField() {
  const { t } = useTranslation();
  const { value, change } = useFormField<number>('radiusM');
  const distance = useFormat().distance(value);
  return (
    <View style={styles.field}>
      <View aria-hidden style={styles.caption}>
        <AppText variant="label">{t('zones.editor.radius')}</AppText>
        <AppText variant="strong">{distance}</AppText>
      </View>
      <Slider
        label={t('zones.editor.radius')}
        value={value}
        valueText={distance}
        min={LIMITS.zoneMinRadiusM}
        max={LIMITS.zoneMaxRadiusM}
        step={STEP_M}
        onChange={change}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The slider's target already holds blank room under its track.
  field: { marginBottom: -space.sm },
  caption: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
