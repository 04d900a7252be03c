import {
  Image,
  StyleSheet,
  View,
  type ImageSourcePropType,
} from 'react-native';
import { colors, radius } from '../styles/theme';
import { AppText } from './AppText';

interface Props {
  name: string;
  photo?: ImageSourcePropType;
  size?: number;
  color?: string;
}

/** A person's round photo, over their initial while it loads or if there is none. */
export function Portrait({
  name,
  photo,
  size = 40,
  color = colors.primary,
}: Props) {
  const [initial = ''] = name.trim();
  const box = { width: size, height: size };
  return (
    <View aria-hidden style={[styles.disc, box, { backgroundColor: color }]}>
      <AppText
        variant="title"
        color="onColor"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </AppText>
      {photo && <Image source={photo} style={[styles.photo, box]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  photo: { position: 'absolute' },
});
