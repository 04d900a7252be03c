import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChosenChild } from '../../contexts/ChosenChildContext';
import { RadioList } from '../RadioList';
import { Sheet } from '../Sheet';
import { useIsCramped } from '../useIsCramped';
import { ChildPill } from './ChildPill';
import { ChildPortrait } from './ChildPortrait';

/** The child picker of a page's header. With one child there is nothing to pick. */
export function ChildDropdown() {
  const { t } = useTranslation();
  const { child: chosen, watches, choose } = useChosenChild();
  const [open, setOpen] = useState(false);
  const isCramped = useIsCramped();
  if (!chosen || watches.length < 2) return null;
  return (
    <>
      <ChildPill
        accessibilityHint={t('common.chooseChild')}
        aria-expanded={open}
        child={chosen}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={t('common.chooseChild')}
        onClose={() => setOpen(false)}
      >
        <RadioList
          label={t('common.chooseChild')}
          options={watches.map(child => ({
            value: child.id,
            label: child.childName,
            leading: !isCramped && <ChildPortrait child={child} />,
          }))}
          value={chosen.id}
          onChange={id => {
            choose(id);
            setOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
