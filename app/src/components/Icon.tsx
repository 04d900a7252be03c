import Feather from '@expo/vector-icons/Feather';
import { colors } from '../styles/theme';

export type IconName = keyof typeof Feather.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Hidden from screen readers: the control or text around it carries the meaning. */
export function Icon({ name, size = 20, color = colors.primary }: Props) {
  return <Feather aria-hidden name={name} size={size} color={color} />;
}
