import { useTranslation } from 'react-i18next';
import { selectUsersById, useAppSelector } from '../../../store';

export function useUserName(userId: string): string {
  const { t } = useTranslation('leadDetail');
  return useAppSelector((state) => selectUsersById(state).get(userId)?.name) ?? t('unknownUser');
}
