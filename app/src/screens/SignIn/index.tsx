import { SignInDto } from '@mitaine/contract';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type TextInput,
} from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmailField } from '../../components/form/EmailField';
import { FormFrame } from '../../components/form/FormFrame';
import { PasswordField } from '../../components/form/PasswordField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Logo } from '../../components/Logo';
import { Notice } from '../../components/Notice';
import { useDtoForm } from '../../hooks/useDtoForm';
import { useEntry } from '../../hooks/useEntry';
import { useIsInvited } from '../../hooks/useIsInvited';
import type { AuthScreenProps } from '../../navigation/types';
import { space } from '../../styles/theme';

/** Any lower, and the greeting would push "Create an account" out of sight. */
const GREETING_FROM_HEIGHT = 720;

export function SignInScreen({ navigation, route }: AuthScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const isInvited = useIsInvited();
  const { height } = useWindowDimensions();
  const password = useRef<TextInput>(null);
  const { form, failure } = useDtoForm({
    dto: SignInDto,
    initialValues: { email: '', password: '' },
    onSubmit: useEntry().signIn,
  });
  const { email } = form.values;

  return (
    <FormFrame form={form} title={t('auth.signIn.title')} wash>
      {height >= GREETING_FROM_HEIGHT && (
        <View style={styles.greeting}>
          <Logo size={72} />
          <AppText color="textSoft" center>
            {t('auth.signIn.intro')}
          </AppText>
        </View>
      )}
      {isInvited && <Notice icon="mail" message={t('invitation.waiting')} />}
      {route.params?.passwordChanged && (
        <Notice tone="success" message={t('auth.reset.done')} />
      )}
      <EmailField next={password} />
      <PasswordField
        ref={password}
        name="password"
        label={t('auth.password')}
        next="submit"
      />
      <SubmitButton label={t('auth.signIn.submit')} failure={failure} />
      <Button
        variant="link"
        label={t('auth.signIn.forgot')}
        onPress={() => navigation.navigate('ResetPassword', { email })}
      />
      <View style={styles.newcomer}>
        <AppText variant="detail" color="textSoft" center>
          {t('auth.signIn.newcomer')}
        </AppText>
        <Button
          variant="outlined"
          label={t('auth.signUp.title')}
          onPress={() => navigation.navigate('SignUp', { email })}
        />
      </View>
    </FormFrame>
  );
}

const styles = StyleSheet.create({
  greeting: { alignItems: 'center', gap: space.md, marginVertical: space.sm },
  newcomer: { flexGrow: 1, justifyContent: 'flex-end', gap: space.sm },
});
