import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../styles/theme';
import { IconButton } from '../IconButton';

interface Props {
  name: string;
  bottom: number;
  onPress: () => void;
}

export function RecentreButton({ name, bottom, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <View style={[styles.corner, { bottom }]}>
      <IconButton
        variant="floating"
        icon="crosshair"
        label={t('home.recentre', { name })}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: sizes.floatingMargin },
});
