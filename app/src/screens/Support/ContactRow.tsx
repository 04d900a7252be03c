import { displayPhone } from '@mitaine/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { wrappableEmail } from '../../utils/wrappableEmail';

interface Props {
  title: string;
  scheme: 'mailto' | 'tel';
  address: string;
}

export function ContactRow({ title, scheme, address }: Props) {
  const { t } = useTranslation();
  const [failed, setFailed] = useState(false);
  const isPhone = scheme === 'tel';
  return (
    <ListRow
      chevron={false}
      icon={isPhone ? 'phone' : 'mail'}
      tint={isPhone ? 'green' : 'sky'}
      title={title}
      detail={isPhone ? displayPhone(address) : wrappableEmail(address)}
      onPress={() =>
        void Linking.openURL(`${scheme}:${address}`).catch(() =>
          setFailed(true),
        )
      }
    >
      {failed && (
        <AppText role="alert" variant="detail" color="danger">
          {t('about.support.cannotOpen')}
        </AppText>
      )}
    </ListRow>
  );
}
