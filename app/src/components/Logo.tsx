import { Image, StyleSheet, View } from 'react-native';
import logo from '../assets/logo.png';
import { shadows } from '../styles/theme';

const CORNER_RATIO = 28 / 120;

export function Logo({ size = 128 }: { size?: number }) {
  const box = { width: size, height: size, borderRadius: size * CORNER_RATIO };
  return (
    <View aria-hidden style={[styles.shadow, box]}>
      <Image source={logo} style={box} />
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { boxShadow: shadows.floating },
});
