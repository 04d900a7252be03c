import { MINUTE, type SosPractice } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormError } from '../../components/form/FormError';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { EmptyView } from '../../components/states/EmptyView';
import { QueryView } from '../../components/states/QueryView';
import { useAccount } from '../../contexts/AccountContext';
import { useOpenSos } from '../../hooks/useAlerts';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import {
  awaits,
  useConfirmPractice,
  usePractices,
} from '../../hooks/useReadiness';
import { useNoBannerFor } from '../../navigation/notices/SosBanners';
import type { FamilyScreenProps } from '../../navigation/types';
import { RealSos } from './RealSos';
import { tallyOf } from './tally';

function Results({ practice }: { practice: SosPractice }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(MINUTE);
  useNoBannerFor(practice.id);
  const when = format.moment(practice.startedAt, now);
  const name = practice.startedByName;
  return (
    <>
      <Notice
        message={t('practice.onlyATest')}
        detail={name ? `${t('practice.startedBy', { name })} · ${when}` : when}
      />
      <ListGroup title={tallyOf(t, practice)}>
        {practice.recipients.map(({ userId, displayName, confirmedAt }) => (
          <ListRow
            key={userId}
            icon={confirmedAt ? 'check' : 'clock'}
            tint={confirmedAt ? 'green' : 'slate'}
            title={displayName}
            detail={
              confirmedAt
                ? `${t('practice.confirmed')} · ${format.moment(confirmedAt, now)}`
                : t('practice.unconfirmed')
            }
          />
        ))}
      </ListGroup>
      <Notice tone="neutral" icon="volume-2" message={t('practice.advice')} />
    </>
  );
}

/** No red, no map and no child: nothing here looks like a real SOS. */
export function PracticeScreen({ route }: FamilyScreenProps<'Practice'>) {
  const { t } = useTranslation();
  const { me } = useAccount();
  const practices = usePractices(route.params.familyId);
  const confirm = useConfirmPractice();
  const practice = practices.data?.[0];
  const [real] = useOpenSos();
  if (real) return <RealSos sos={real} />;
  return (
    <Page
      title={t('practice.title')}
      footer={
        practice &&
        awaits(practice, me.id) && (
          <>
            <FormError code={confirm.error?.code} />
            <Button
              icon="check"
              label={t('practice.confirm')}
              busy={confirm.isPending}
              onPress={() => confirm.mutate(practice)}
            />
          </>
        )
      }
    >
      <QueryView
        query={practices}
        empty={
          <EmptyView
            icon="bell"
            title={t('practice.none')}
            message={t('practice.noneHelp')}
          />
        }
      >
        {() => practice && <Results practice={practice} />}
      </QueryView>
    </Page>
  );
}
