import { may, PairWatchDto, timeZone, WatchLabelDto } from '@mitaine/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { getCalendars } from 'expo-localization';
import { useEffect, useRef, useState } from 'react';
import { useLeaveGuard } from '../../components/form/useLeaveGuard';
import { useAccount } from '../../contexts/AccountContext';
import { useChosenChild } from '../../contexts/ChosenChildContext';
import { useDevice } from '../../contexts/DeviceContext';
import type { LocalFile } from '../../device/parts';
import { useDtoForm } from '../../hooks/useDtoForm';
import { useCheckLabel, usePairWatch } from '../../hooks/usePairWatch';
import { useCameraAccess } from './useCameraAccess';

/** A phone set to a bare offset names no zone: most of our families are on Eastern Time. */
function phoneTimeZone() {
  const zone = getCalendars()[0]?.timeZone;
  return timeZone.check(zone) ? 'America/Toronto' : zone;
}

/** The state of the three steps. `linked` is the label from a `mitaine://pair` link, or blank. */
export function usePairing(linked: WatchLabelDto) {
  const navigation = useNavigation();
  const { files } = useDevice();
  const { memberships } = useAccount().me;
  const { child: chosen, choose } = useChosenChild();
  const checkLabel = useCheckLabel();
  const pairWatch = usePairWatch();

  const [stage, goTo] = useState<'label' | 'child' | 'consent'>('label');
  const [entry, setEntry] = useState<'scan' | 'manual'>(
    linked.imei ? 'manual' : 'scan',
  );
  const [photo, keepPhoto] = useState<LocalFile>();
  const camera = useCameraAccess(entry === 'scan');
  const labelStep = camera === 'denied' ? 'manual' : entry;
  const families = memberships.filter(each => may(each, 'manage'));

  const child = useDtoForm({
    dto: PairWatchDto,
    initialValues: {
      childName: '',
      birthYear: '',
      consent: false,
      timeZone: phoneTimeZone(),
      familyId: (
        families.find(one => one.familyId === chosen?.familyId) ?? families[0]
      )?.familyId,
    },
    async onSubmit(pairing) {
      const watch = await pairWatch(pairing, photo);
      choose(watch.id);
      // A first watch brings a family, and with it the tabs.
      if (memberships.length > 0)
        navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Map' }));
    },
  });

  const label = useDtoForm({
    dto: WatchLabelDto,
    initialValues: linked,
    async onSubmit(checked) {
      await checkLabel(checked);
      await child.form.setValues(values => ({ ...values, ...checked }));
      goTo('child');
    },
  });

  // Formik checks the values that its own effects last saw, so a scan is sent after those.
  const scanned = useRef<WatchLabelDto>(null);
  useEffect(() => {
    if (label.form.values !== scanned.current) return;
    scanned.current = null;
    label.submit();
  });

  function checkScanned(read: WatchLabelDto) {
    scanned.current = read;
    void label.form.setValues(read);
  }

  const hasTyped =
    child.form.dirty || (labelStep === 'manual' && label.form.dirty);
  useLeaveGuard(hasTyped && !child.form.isSubmitting);

  async function confirmChild() {
    const errors = await child.form.setTouched(
      { childName: true, birthYear: true },
      true,
    );
    if (!errors?.childName && !errors?.birthYear) goTo('consent');
  }

  function setPhoto(next: LocalFile | undefined) {
    if (photo) void files.discard(photo);
    keepPhoto(next);
  }

  const step = stage === 'label' ? labelStep : stage;
  return {
    step,
    goTo,
    camera,
    setEntry,
    label,
    checkScanned,
    child,
    families,
    confirmChild,
    photo,
    setPhoto,
  };
}
export type Pairing = ReturnType<typeof usePairing>;
