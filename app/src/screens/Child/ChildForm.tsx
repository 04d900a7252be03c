import { WatchChangesDto } from '@mitaine/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChildFields } from '../../components/child/ChildFields';
import { PhotoChooser } from '../../components/child/PhotoChooser';
import { changesFrom } from '../../components/form/changesFrom';
import { FormPage } from '../../components/form/FormPage';
import { ListGroup } from '../../components/ListGroup';
import { useChildEdits } from '../../hooks/useChildEdits';
import { useProtectedImage } from '../../hooks/useProtectedImage';
import type { Child } from '../../hooks/useWatches';
import { UnpairRow } from '../Unpair/UnpairRow';
import { TimeZoneField } from './TimeZoneField';

export function ChildForm({ child }: { child: Child }) {
  const { t } = useTranslation();
  const edits = useChildEdits(child);
  const photo = useProtectedImage(child.photoUrl);
  const { childName, birthYear, timeZone } = child;
  const [opened] = useState<WatchChangesDto>({
    childName,
    birthYear,
    timeZone,
  });

  return (
    <FormPage
      title={t('childProfile.title')}
      dto={WatchChangesDto}
      initialValues={{ ...opened, birthYear: String(opened.birthYear) }}
      save={draft => edits.update(changesFrom(opened, draft))}
    >
      <PhotoChooser
        name={child.childName}
        photo={photo}
        onChange={file => void edits.setPhoto(file)}
      />
      <ChildFields />
      <TimeZoneField />
      <ListGroup>
        <UnpairRow child={child} />
      </ListGroup>
    </FormPage>
  );
}
