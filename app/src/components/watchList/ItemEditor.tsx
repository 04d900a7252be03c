import type { DtoClass, FieldErrors } from '@mitaine/contract';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { useCollection } from '../../hooks/useCollection';
import { useConfirm } from '../../hooks/useConfirm';
import { useDtoForm } from '../../hooks/useDtoForm';
import { Failure } from '../../services/api/failure';
import type { Identified } from '../../services/outbox/effects';
import { changesFrom } from '../form/changesFrom';
import { FormFrame } from '../form/FormFrame';
import { SubmitButton } from '../form/SubmitButton';
import { useLeaveGuard } from '../form/useLeaveGuard';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import { Page } from '../Page';
import { PendingView } from '../states/PendingView';
import { useManagedWatch } from './forWatch';

interface Props<Dto extends object> {
  /** Where the editor's own texts are. */
  subject: 'contacts' | 'classMode' | 'daysOff' | 'alarms' | 'arrivals';
  list: ReturnType<typeof useCollection<Identified, Dto>>;
  /** Without it, the editor makes a new item. */
  itemId?: string;
  dto: DtoClass<Dto>;
  /** What a new item starts from. */
  proposal: Required<Dto>;
  /** Stored fields, the way a person would type them. */
  asTyped?: (item: Dto) => Partial<Dto>;
  /** What the server would refuse beyond the DTO's own rules. */
  faultsOf?: (draft: Dto) => FieldErrors | undefined;
  nameOf: (item: Dto) => string;
  children: ReactNode;
}

function ItemForm<Dto extends object>({
  subject,
  title,
  list,
  item,
  dto,
  proposal,
  asTyped,
  faultsOf,
  nameOf,
  children,
}: Props<Dto> & { title: string; item?: Identified & Dto }) {
  const { t } = useTranslation();
  const ask = useConfirm();
  const navigation = useNavigation();
  const [isDone, setDone] = useState(false);
  const { form, failure } = useDtoForm({
    dto,
    initialValues: item ? { ...item, ...asTyped?.(item) } : proposal,
    async onSubmit(draft) {
      const faults = faultsOf?.(draft);
      if (faults) throw new Failure('invalid_input', faults);
      if (item) {
        const changes = changesFrom<Dto>(item, draft);
        if (Object.keys(changes).length > 0)
          await list.update(item.id, changes, nameOf(draft));
      } else {
        await list.create(draft, nameOf(draft));
      }
      setDone(true);
    },
  });
  useLeaveGuard(form.dirty && !isDone);
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  async function remove(id: string, name: string) {
    const confirmed = await ask({
      title: t('watchList.deleteTitle', { name }),
      message: t(`${subject}.deleteMessage`),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!confirmed) return;
    await list.remove(id, name);
    setDone(true);
  }

  return (
    <FormFrame
      form={form}
      title={title}
      action={
        item && (
          <IconButton
            icon="trash-2"
            variant="danger"
            label={t('common.delete')}
            onPress={() => void remove(item.id, nameOf(item))}
          />
        )
      }
      footer={
        <SubmitButton
          label={t('common.save')}
          failure={failure}
          busy={isDone}
        />
      }
    >
      {children}
    </FormFrame>
  );
}

/** Adds, edits or deletes one item of a watch's list. Its children are the fields. */
export function ItemEditor<Dto extends object>(props: Props<Dto>) {
  const { t } = useTranslation();
  const { editable } = useManagedWatch();
  const { subject, list, itemId } = props;
  const title = t(itemId ? `${subject}.edit` : `${subject}.new`);
  // The item as it was when opened: what is being typed outlives any change to the list.
  const found = itemId ? (list.find(itemId) as Identified & Dto) : undefined;
  const [item, setItem] = useState(found);
  if (found && !item) setItem(found);

  if (editable && (item || (!itemId && list.isLoaded))) {
    return <ItemForm {...props} title={title} item={item} />;
  }
  return (
    <Page title={title}>
      {list.isLoaded ? (
        <Notice
          message={t(editable ? 'errors.not_found' : 'watchList.readOnly')}
        />
      ) : (
        <PendingView {...list} />
      )}
    </Page>
  );
}
