import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';
import { gradients } from '../styles/theme';

interface Props extends ViewProps {
  name: keyof typeof gradients;
}

export function Gradient({ name, ...view }: Props) {
  return (
    <LinearGradient
      colors={gradients[name]}
      start={[0, 0]}
      end={[1, 1]}
      {...view}
    />
  );
}
