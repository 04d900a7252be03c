import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AccessChips } from '../../components/access/AccessChips';
import { standingText } from '../../components/access/standingText';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormError } from '../../components/form/FormError';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Portrait } from '../../components/Portrait';
import { QueryView } from '../../components/states/QueryView';
import { useAcceptInvite, useInviteOffer } from '../../hooks/useInvites';
import { space } from '../../styles/theme';
import { DeadEnd, deadEndOf } from './DeadEnd';

export function Offer({
  token,
  onGiveUp,
}: {
  token: string;
  onGiveUp: () => void;
}) {
  const { t } = useTranslation();
  const query = useInviteOffer(token);
  const accept = useAcceptInvite();

  // Once Accept is pressed, only its answer counts: a refetch would find the invitation used.
  const refusal = deadEndOf(accept.isIdle ? query.error : accept.error);
  // A refetch clears the error, and the buttons must not blink away under a finger.
  const [reason, setReason] = useState(refusal);
  if (refusal && refusal !== reason) setReason(refusal);
  if (reason)
    return <DeadEnd reason={reason} token={token} onGiveUp={onGiveUp} />;

  return (
    <QueryView query={query}>
      {offer => (
        <>
          <View style={styles.greeting}>
            <Portrait name={offer.inviterName} size={80} />
            <AppText heading variant="figure" color="primary" center>
              {t('invitation.from', { name: offer.inviterName })}
            </AppText>
            <AppText color="textSoft" center>
              {t('invitation.shared')}
            </AppText>
          </View>
          <ListGroup title={t('invitation.access')}>
            <ListRow icon="users" tint="teal" title={standingText(t, offer)}>
              <AccessChips access={offer} />
            </ListRow>
          </ListGroup>
          <Notice tone="neutral" icon="eye" message={t('activity.told')} />
          <FormError code={accept.error?.code} />
          <Button
            label={t('invitation.accept')}
            busy={accept.isPending || accept.isSuccess}
            onPress={() => accept.mutate(token)}
          />
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  greeting: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
  },
});
