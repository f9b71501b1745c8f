import { useAppNavigation } from '../../../navigation';

/** A room that was opened from a link has no screen to go back to. */
export function useLeaveRoom(): () => void {
  const navigation = useAppNavigation();
  return () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('Start'));
}
