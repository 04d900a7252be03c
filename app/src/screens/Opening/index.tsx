import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { PendingView } from '../../components/states/PendingView';
import { useServices } from '../../contexts/ServicesContext';

interface Props {
  error: Error | null;
  onRetry: () => void;
}

/** Someone is signed in, but the phone has nothing cached to show yet. */
export function OpeningScreen({ error, onRetry }: Props) {
  const { t } = useTranslation();
  const { signOut } = useServices();
  return (
    <Page
      variant="bare"
      wash
      footer={
        error && (
          <Button
            variant="link"
            label={t('settings.signOut.action')}
            onPress={() => void signOut()}
          />
        )
      }
    >
      <PendingView error={error} refetch={onRetry} />
    </Page>
  );
}
