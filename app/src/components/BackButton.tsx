import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

type Props = Partial<
  Pick<ComponentProps<typeof IconButton>, 'variant' | 'onPress'>
>;

export function BackButton({ variant, onPress }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      variant={variant}
      icon="chevron-left"
      label={t('common.back')}
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
}
