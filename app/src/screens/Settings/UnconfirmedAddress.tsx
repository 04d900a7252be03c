import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormError } from '../../components/form/FormError';
import { Notice } from '../../components/Notice';
import { useResendConfirmation } from '../../hooks/useCredentials';
import { space, tones } from '../../styles/theme';

export function UnconfirmedAddress({ email }: { email: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resend = useResendConfirmation();
  return (
    <Card style={styles.card}>
      <AppText variant="strong" style={styles.ink}>
        {t('account.unconfirmed.title')}
      </AppText>
      <AppText variant="detail" style={styles.ink}>
        {t('account.unconfirmed.detail', { email })}
      </AppText>
      {resend.isSuccess && (
        <Notice tone="success" message={t('account.unconfirmed.resent')} />
      )}
      <FormError code={resend.error?.code} />
      <View style={styles.actions}>
        <Button
          variant="link"
          icon="send"
          label={t('account.unconfirmed.resend')}
          busy={resend.isPending}
          onPress={() => resend.mutate()}
        />
        <Button
          variant="link"
          icon="edit-2"
          label={t('account.unconfirmed.correct')}
          onPress={() => navigation.navigate('EditEmail')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    paddingBottom: space.xs,
    backgroundColor: tones.warning.ground,
  },
  ink: { color: tones.warning.ink },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -space.sm,
  },
});
