import { WatchChangesDto } from '@mitaine/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { changesFrom } from '../../components/form/changesFrom';
import { FormError } from '../../components/form/FormError';
import { FormPage } from '../../components/form/FormPage';
import { ListGroup } from '../../components/ListGroup';
import { useProtectedImage } from '../../hooks/useProtectedImage';
import { useChildEdits, type Child } from '../../hooks/useWatches';
import type { LocalFile } from '../../device/parts';
import { failureCode } from '../../services/api/failure';
import { PhotoChooser } from '../PairWatch/PhotoChooser';
import { UnpairRow } from '../Unpair/UnpairRow';
import { ChildFields } from './ChildFields';
import { TimeZoneField } from './TimeZoneField';

export function ChildForm({ child }: { child: Child }) {
  const { t } = useTranslation();
  const edits = useChildEdits(child);
  const photo = useProtectedImage(child.photoUrl);
  const { mutate: changePhoto, error } = useMutation({
    mutationFn: (file: LocalFile | undefined) =>
      file ? edits.setPhoto(file) : edits.removePhoto(),
  });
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
      {submit => (
        <>
          <PhotoChooser
            name={child.childName}
            photo={photo}
            onChange={file => changePhoto(file)}
          />
          {error && <FormError code={failureCode(error)} />}
          <ChildFields onDone={submit} />
          <TimeZoneField />
          <ListGroup>
            <UnpairRow child={child} />
          </ListGroup>
        </>
      )}
    </FormPage>
  );
}
