import { useTranslation } from 'react-i18next';
import { useAppSelector } from './hooks';
import { selectUsersById } from './selectors/records';

/** Returns "Former member" when `userId` is no longer in the organization. */
export function useUserName(userId: string): string {
  const { t } = useTranslation();
  return useAppSelector((state) => selectUsersById(state).get(userId)?.name) ?? t('formerMember');
}
