import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { PendingView } from '../../components/states/PendingView';
import { useZones } from '../../hooks/useZones';
import type { FamilyScreenProps } from '../../navigation/types';
import { ZoneForm } from './ZoneForm';

export function ZoneEditorScreen({ route }: FamilyScreenProps<'ZoneEditor'>) {
  const { t } = useTranslation();
  const { familyId, zoneId, start } = route.params;
  const zones = useZones(familyId);
  const zone = zoneId ? zones.find(zoneId) : undefined;
  const title = t(zoneId ? 'zones.editor.edit' : 'zones.editor.new');

  if (zones.editable && (zone || !zoneId)) {
    return <ZoneForm {...{ title, familyId, zones, zone, start }} />;
  }
  return (
    <Page title={title}>
      {zones.isLoaded ? (
        <Notice
          message={t(zones.editable ? 'zones.editor.gone' : 'zones.readOnly')}
        />
      ) : (
        <PendingView {...zones} />
      )}
    </Page>
  );
}
