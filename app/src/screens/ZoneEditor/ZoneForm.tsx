import { ZoneDto, type Zone } from '@mitaine/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { changesFrom } from '../../components/form/changesFrom';
import { FormFrame } from '../../components/form/FormFrame';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { ToggleField } from '../../components/form/ToggleField';
import { useLeaveGuard } from '../../components/form/useLeaveGuard';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { useDtoForm } from '../../hooks/useDtoForm';
import { useZoneRemoval } from '../../hooks/useZoneRemoval';
import type { Zones } from '../../hooks/useZones';
import type { FamilyStackParams } from '../../navigation/types';
import { PlaceField } from './PlaceField';
import { RadiusField } from './RadiusField';
import { useLocatedChild } from './useLocatedChild';

const USUAL_RADIUS_M = 200;

interface Props extends Omit<FamilyStackParams['ZoneEditor'], 'zoneId'> {
  title: string;
  zones: Zones;
  zone?: Zone;
}

export function ZoneForm({ title, familyId, zones, zone, start }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const askToRemove = useZoneRemoval(zones);
  const child = useLocatedChild(familyId);
  const centre = zone ?? start ?? child?.lastPosition;
  const [initialValues] = useState({
    name: zone?.name ?? start?.name ?? '',
    lat: centre?.lat ?? null,
    lng: centre?.lng ?? null,
    radiusM: zone?.radiusM ?? USUAL_RADIUS_M,
    notifyEnter: zone?.notifyEnter ?? true,
    notifyExit: zone?.notifyExit ?? true,
  });
  const { form, failure } = useDtoForm({
    dto: ZoneDto,
    initialValues,
    async onSubmit(draft) {
      const changes = changesFrom(initialValues, draft);
      if (zone) await zones.update(zone.id, changes, draft.name);
      else await zones.create(draft, draft.name, { familyId, enabled: true });
      navigation.goBack();
    },
  });
  useLeaveGuard(form.dirty && !form.isSubmitting);

  async function remove() {
    if (zone && (await askToRemove(zone))) navigation.goBack();
  }
  const hasNoRoom = !zone && zones.full && !form.isSubmitting;

  return (
    <FormFrame
      form={form}
      title={title}
      action={
        zone && (
          <IconButton
            variant="danger"
            icon="trash-2"
            label={t('zones.remove.action')}
            onPress={() => void remove()}
          />
        )
      }
      footer={
        <SubmitButton
          label={t('common.save')}
          failure={failure}
          disabledReason={hasNoRoom ? t('errors.zone_limit') : undefined}
        />
      }
    >
      <PlaceField child={child} />
      <TextField
        name="name"
        label={t('zones.editor.name')}
        autoCapitalize="sentences"
        autoComplete="off"
        returnKeyType="done"
      />
      <RadiusField />
      <ListGroup>
        <ToggleField
          name="notifyEnter"
          icon="log-in"
          tint="green"
          title={t('zones.editor.notifyEnter')}
        />
        <ToggleField
          name="notifyExit"
          icon="log-out"
          tint="amber"
          title={t('zones.editor.notifyExit')}
        />
      </ListGroup>
    </FormFrame>
  );
}
