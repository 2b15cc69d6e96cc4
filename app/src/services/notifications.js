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

/** True when notifications are permitted. The phone asks the owner if it has no final answer. */
export async function askNotificationPermission() {
  const { granted } = await Notifications.requestPermissionsAsync();
  return granted;
}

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
