import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { ErrorView } from '../../components/states/ErrorView';
import { LoadingView } from '../../components/states/LoadingView';
import { useServices } from '../../contexts/ServicesContext';
import { failureCode } from '../../services/api/failure';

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
      {error ? (
        <ErrorView code={failureCode(error)} onRetry={onRetry} />
      ) : (
        <LoadingView />
      )}
    </Page>
  );
}
