import { isReadyForSos } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Page } from '../../components/Page';
import { QueryView } from '../../components/states/QueryView';
import { useMay } from '../../hooks/useMembership';
import { useReadiness } from '../../hooks/useReadiness';
import type { FamilyScreenProps } from '../../navigation/types';
import { ContactChecks } from './ContactChecks';
import { LastPractice, PracticeButton } from './PracticeControls';

export function ReadinessScreen({ route }: FamilyScreenProps<'Readiness'>) {
  const { t } = useTranslation();
  const { familyId } = route.params;
  const readiness = useReadiness(familyId);
  const manages = useMay(familyId, 'manage');
  return (
    <Page
      title={t('readiness.title')}
      footer={manages && <PracticeButton familyId={familyId} />}
    >
      <LastPractice familyId={familyId} />
      <QueryView query={readiness}>
        {contacts => (
          <>
            <AppText variant="strong">
              {t('readiness.summary', {
                count: contacts.filter(isReadyForSos).length,
                total: contacts.length,
              })}
            </AppText>
            {contacts.map(one => (
              <ContactChecks
                key={one.userId}
                contact={one}
                editable={manages}
              />
            ))}
            <AppText variant="detail" color="textSoft">
              {t('readiness.basis')}
            </AppText>
          </>
        )}
      </QueryView>
    </Page>
  );
}
