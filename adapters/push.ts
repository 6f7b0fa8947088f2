import { noop, once } from 'es-toolkit';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { ANDROID_CHANNEL, pushAddress } from '@/domain/chat/push';
import type { PushReceiver } from '@/services/push/push-service';

const askOnce = once(async () => {
  // Android shows its prompt only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL, {
      name: 'Messages and placement requests',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  await Notifications.requestPermissionsAsync();
});

const addressOf = ({ request }: Notifications.Notification) => pushAddress.safeParse(request.content.data).data;

let unregistering: Promise<unknown> | undefined;

export const push: PushReceiver = {
  async register() {
    // A token fetched while the last user's is being given up would die with it.
    await Promise.all([askOnce(), unregistering?.catch(noop)]);
    if (!(await Notifications.getPermissionsAsync()).granted) return null;
    const { type, data } = await Notifications.getDevicePushTokenAsync();
    return `${type}:${data}`;
  },

  unregister() {
    unregistering = Notifications.unregisterForNotificationsAsync();
    return Promise.all([Notifications.dismissAllNotificationsAsync(), unregistering]);
  },

  onTap(handler) {
    function report(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      // Left in place, it would be reported again at the next sign-in.
      Notifications.clearLastNotificationResponse();
      const address = addressOf(response.notification);
      if (address) handler(address);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    report(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },

  onArrive(shouldShow) {
    Notifications.setNotificationHandler({
      async handleNotification(notification) {
        const address = addressOf(notification);
        const show = address !== undefined && shouldShow(address);
        return { shouldShowBanner: show, shouldShowList: show, shouldPlaySound: show, shouldSetBadge: false };
      },
    });
    return () => Notifications.setNotificationHandler(null);
  },
};
