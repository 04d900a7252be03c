import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { Notice } from '../../components/Notice';
import { PointList, type Point } from '../../components/PointList';
import type { Fate } from '../../hooks/useDeletion';
import { HeirRow } from './HeirRow';

export function FamilyFate({
  familyName,
  ends,
  adminsTakeOver,
  others,
  watches,
}: Fate) {
  const { t } = useTranslation();
  const title = t('members.familyOf', { name: familyName });

  if (!ends) {
    const points: Point[] = [['user-minus', t('deleteAccount.leaves')]];
    if (adminsTakeOver) points.push(['bell', t('members.adminsTakeOver')]);
    return <PointList title={title} points={points} />;
  }

  const hasOthers = others.length > 0;
  const points = watches.map(({ childName: name }): Point => [
    'watch',
    t('deleteAccount.unpairs', { name }),
  ]);
  points.push(['trash-2', t('deleteAccount.familyData')]);
  if (hasOthers) points.push(['users', t('deleteAccount.membersTold')]);
  return (
    <>
      <Notice
        tone="warning"
        message={t('deleteAccount.soleAdmin')}
        detail={hasOthers ? t('deleteAccount.handOver.offer') : undefined}
      />
      <ListGroup title={t('deleteAccount.handOver.title')}>
        {others.map(member => (
          <HeirRow key={member.userId} member={member} />
        ))}
      </ListGroup>
      <PointList title={title} tint="red" points={points} />
    </>
  );
}
