import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useChosenChild } from '../../contexts/ChosenChildContext';
import { requiredContext } from '../../contexts/requiredContext';
import { useMay } from '../../hooks/useMembership';
import type { Child } from '../../hooks/useWatches';
import { Notice } from '../Notice';
import { Page } from '../Page';

const [ManagedWatchContext, useManagedWatch] = requiredContext<{
  child: Child;
  editable: boolean;
}>('ManagedWatch');
export { useManagedWatch };

/** Makes a screen about the watch that its route names, which its parts get from `useManagedWatch`. */
export function forWatch<Params extends object>(
  Content: ComponentType<Params>,
) {
  return function WatchSettingScreen({
    route,
  }: {
    route: { params: Params & { watchId: string } };
  }) {
    const { t } = useTranslation();
    const child = useChosenChild().watches.find(
      ({ id }) => id === route.params.watchId,
    );
    const editable = useMay(child?.familyId, 'manage');
    if (!child) {
      return (
        <Page title={t('tabs.watch')}>
          <Notice message={t('watchList.watchGone')} />
        </Page>
      );
    }
    return (
      <ManagedWatchContext value={{ child, editable }}>
        <Content {...route.params} />
      </ManagedWatchContext>
    );
  };
}
