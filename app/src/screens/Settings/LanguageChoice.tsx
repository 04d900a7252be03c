import type { Language } from '@mitaine/contract';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { FormError } from '../../components/form/FormError';
import { ListGroup } from '../../components/ListGroup';
import { RadioRow } from '../../components/ListRow';
import { WaitingMark } from '../../components/WaitingMark';
import { LANGUAGE_OPTIONS } from '../../config/languages';
import { useAccount } from '../../contexts/AccountContext';
import { useChangeMe, useIsHeldUp } from '../../hooks/useMe';
import { failureCode } from '../../services/api/failure';

export function LanguageChoice() {
  const { t } = useTranslation();
  const { me } = useAccount();
  const changeMe = useChangeMe();
  const isHeldUp = useIsHeldUp('language');
  const { mutate: choose, error } = useMutation({
    mutationFn: (language: Language) =>
      changeMe({ language }, t('settings.language')),
  });

  return (
    <>
      <ListGroup title={t('settings.language')}>
        {LANGUAGE_OPTIONS.map(({ value, label }) => (
          <RadioRow
            key={value}
            title={label}
            checked={value === me.language}
            onPress={() => value !== me.language && choose(value)}
          >
            {value === me.language && isHeldUp && <WaitingMark />}
          </RadioRow>
        ))}
      </ListGroup>
      {error && <FormError code={failureCode(error)} />}
    </>
  );
}
