import { LIMITS } from '@mitaine/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, sizes } from '../../styles/theme';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { TextField, type TextFieldProps } from './TextField';

interface Props extends TextFieldProps {
  /** Has the phone suggest and save a password, not fill one in. */
  isNew?: boolean;
}

export function PasswordField({ isNew, ...field }: Props) {
  const { t } = useTranslation();
  const [revealed, setRevealed] = useState(false);
  return (
    <TextField
      secureTextEntry={!revealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={
        isNew
          ? t('auth.passwordHint', { length: LIMITS.passwordMinLength })
          : undefined
      }
      accessory={
        <Tappable
          aria-label={t(
            revealed ? 'common.hidePassword' : 'common.showPassword',
          )}
          onPress={() => setRevealed(!revealed)}
          style={styles.reveal}
        >
          <Icon
            name={revealed ? 'eye-off' : 'eye'}
            color={colors.textSecondary}
          />
        </Tappable>
      }
      {...field}
    />
  );
}

const styles = StyleSheet.create({
  reveal: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
