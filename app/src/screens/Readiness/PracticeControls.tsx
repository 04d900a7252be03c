import { MINUTE } from '@mitaine/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormError } from '../../components/form/FormError';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { usePractices, useStartPractice } from '../../hooks/useReadiness';
import { tallyOf } from '../Practice/tally';

export function LastPractice({ familyId }: { familyId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const now = useNow(MINUTE);
  const practice = usePractices(familyId).data?.[0];
  if (!practice) return null;
  const when = format.moment(practice.startedAt, now);
  return (
    <ListGroup>
      <ListRow
        icon="bell"
        tint="teal"
        title={t('practice.last')}
        detail={`${when} · ${tallyOf(t, practice)}`}
        onPress={() => navigation.navigate('Practice', { familyId })}
      />
    </ListGroup>
  );
}

export function PracticeButton({ familyId }: { familyId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ask = useConfirm();
  const { mutate, isPending, error } = useStartPractice();

  async function start() {
    const agreed = await ask({
      title: t('practice.ask.title'),
      message: t('practice.ask.message'),
      confirmLabel: t('practice.ask.confirm'),
    });
    if (!agreed) return;
    mutate(familyId, {
      onSuccess: () => navigation.navigate('Practice', { familyId }),
    });
  }

  return (
    <>
      <FormError code={error?.code} />
      <Button
        icon="bell"
        label={t('practice.start')}
        busy={isPending}
        onPress={() => void start()}
      />
    </>
  );
}
