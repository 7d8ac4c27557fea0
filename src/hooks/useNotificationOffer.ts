import type { NoticeProps } from '../components/ui';
import { selectShouldOfferNotifications } from '../store/notifications/selectors';
import { requestNotificationPermission } from '../store/notifications/thunks';
import { useAppDispatch, useAppSelector } from './useAppStore';

/** Returns the props of a Notice that explains the permission with `message`, until it is requested. */
export function useNotificationOffer(message: string): NoticeProps | null {
  const dispatch = useAppDispatch();
  if (!useAppSelector(selectShouldOfferNotifications)) return null;
  return {
    message,
    icon: 'notifications-outline',
    tone: 'partner',
    action: {
      label: 'Turn on notifications',
      onPress: () => void dispatch(requestNotificationPermission()),
    },
  };
}
