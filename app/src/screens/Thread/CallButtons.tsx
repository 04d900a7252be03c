import { useTranslation } from 'react-i18next';
import { CALL_ICONS } from '../../components/call/icons';
import { IconButton } from '../../components/IconButton';
import { useCalling } from '../../hooks/useCalling';
import type { Child } from '../../hooks/useWatches';

export function CallButtons({ child }: { child: Child }) {
  const { t } = useTranslation();
  const { allowed, dial } = useCalling(child);
  return allowed.map(media => (
    <IconButton
      key={media}
      icon={CALL_ICONS[media]}
      label={t(`calls.kind.${media}`)}
      onPress={() => dial(media)}
    />
  ));
}
