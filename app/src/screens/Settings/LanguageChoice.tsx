import type { Language } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { RadioRow } from '../../components/ListRow';
import { WaitingMark } from '../../components/WaitingMark';
import { LANGUAGE_OPTIONS } from '../../config/languages';
import { useAccount } from '../../contexts/AccountContext';
import { useChangeMe, useIsHeldUp } from '../../hooks/useMe';

export function LanguageChoice() {
  const { t } = useTranslation();
  const { me } = useAccount();
  const changeMe = useChangeMe();
  const isHeldUp = useIsHeldUp('language');
  const choose = (language: Language) =>
    void changeMe({ language }, t('settings.language'));

  return (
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
  );
}
