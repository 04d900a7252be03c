import { DefaultTheme, type Theme } from '@react-navigation/native';
import { colors } from './theme';

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.primary,
    background: colors.page,
    card: colors.surface,
    text: colors.text,
    border: colors.line,
    notification: colors.danger,
  },
};
