import { useTranslation } from 'react-i18next';

/** Stored as these words, so that each member reads them in their own language. */
export const CONTACT_RELATIONS = [
  'parent',
  'grandparent',
  'relative',
  'caregiver',
  'friend',
  'other',
] as const;

/** The server takes any short text as a relation, and that is shown as it is. */
export function useRelationName() {
  const { t } = useTranslation();
  return (relation: string) => {
    const known = CONTACT_RELATIONS.find(one => one === relation);
    return known ? t(`contacts.relations.${known}`) : relation;
  };
}
