import notifee, { AndroidImportance, AndroidVisibility } from '@notifee/react-native';
import type { AndroidChannel, Notification } from '@notifee/react-native';
import type { ForegroundServicePort } from '../ports';

const id = 'test-in-progress';
const title = 'Test in progress';

const channel: AndroidChannel = {
  id,
  name: title,
  importance: AndroidImportance.LOW,
  vibration: false,
};

const notification: Notification = {
  id,
  title,
  body: 'The timer is running. Tap to return to your test.',
  android: {
    channelId: channel.id,
    // The service takes its type from AndroidManifest.xml.
    asForegroundService: true,
    ongoing: true,
    autoCancel: false,
    onlyAlertOnce: true,
    smallIcon: 'ic_notification',
    visibility: AndroidVisibility.PUBLIC,
    pressAction: { id: 'default' },
  },
  // iOS has no such service. The notice waits in Notification Centre, clear of the question.
  ios: { foregroundPresentationOptions: { list: true, banner: false, sound: false, badge: false } },
};

export function createForegroundService(): ForegroundServicePort {
  // The service has no work of its own: it keeps the process alive until it is stopped.
  notifee.registerForegroundService(() => new Promise(() => {}));
  // A tap opens the app by itself, but the library asks for a handler.
  notifee.onBackgroundEvent(async () => {});

  return {
    async requestPermission() {
      await notifee.requestPermission({ alert: true, sound: false, badge: false, carPlay: false });
    },
    async acquire() {
      await notifee.createChannel(channel);
      await notifee.displayNotification(notification);
    },
    async release() {
      await notifee.stopForegroundService();
      await notifee.cancelDisplayedNotification(id);
    },
  };
}
