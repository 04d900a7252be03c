import { isReadyForSos } from '@mitaine/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useMay } from '../../hooks/useMembership';
import { useReadiness } from '../../hooks/useReadiness';

function ReadinessRow({ familyId }: { familyId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: contacts } = useReadiness(familyId);
  const count = contacts?.filter(isReadyForSos).length ?? 0;
  return (
    <ListRow
      icon="life-buoy"
      tint={contacts && count < contacts.length ? 'amber' : 'teal'}
      title={t('readiness.title')}
      detail={
        contacts && t('readiness.summary', { count, total: contacts.length })
      }
      onPress={() => navigation.navigate('Readiness', { familyId })}
    />
  );
}

export function SafetyRows({ familyId }: { familyId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const answersSos = useMay(familyId, 'answerSos');
  const manages = useMay(familyId, 'manage');
  return (
    <>
      <ListGroup title={t('readiness.group')}>
        {answersSos && <ReadinessRow familyId={familyId} />}
        {manages && (
          <ListRow
            icon="eye"
            title={t('activity.title')}
            detail={t('activity.detail')}
            onPress={() => navigation.navigate('Activity', { familyId })}
          />
        )}
      </ListGroup>
      {!manages && (
        <Notice tone="neutral" icon="eye" message={t('activity.told')} />
      )}
    </>
  );
}
