import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'low-stock';

// A sale happens with the app open, and without a handler the phone shows nothing then.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

const isAllowed = ({ granted, ios }) =>
  granted || ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;

/** True when notifications may be shown. Asks the owner only if they have never been asked. */
export async function mayNotify() {
  const permission = await Notifications.getPermissionsAsync();
  return permission.status === 'undetermined' ? askNotificationPermission() : isAllowed(permission);
}

/** Shows the phone's permission question, where it still allows one. True when permitted. */
export const askNotificationPermission = async () =>
  isAllowed(await Notifications.requestPermissionsAsync());

/** Shows a notification now. `channelName` is what Android's settings call this kind. */
export async function notify({ title, body, channelName }) {
  const onAndroid = Platform.OS === 'android';
  if (onAndroid) {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  await Notifications.scheduleNotificationAsync({
    content: { title, body },
    trigger: onAndroid ? { channelId: CHANNEL_ID } : null,
  });
}
