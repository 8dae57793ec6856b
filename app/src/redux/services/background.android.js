import { createInTurn } from 'hamdigi-core/inTurn.js';
import { NativeModules } from 'react-native';
import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
  EventType,
} from 'react-native-notify-kit';
import { createGate } from './gate';
import { promptInTurn } from './permissions';

/** @typedef {import('./types').BackgroundNotice} BackgroundNotice */

const ID = 'receiving';
const inTurn = createInTurn();
/** @type {((action: 'stop' | 'halt') => void) | null} */
let onAction = null;
let endTask = () => {};

// JavaScript's timers run behind a locked screen only for as long as this task's promise is pending.
notifee.registerForegroundService(() => new Promise(resolve => (onAction ? (endTask = resolve) : resolve())));

/** @param {import('react-native-notify-kit').Event} event */
async function handleEvent({ type, detail }) {
  const id = detail.pressAction?.id;
  if (type === EventType.ACTION_PRESS && (id === 'stop' || id === 'halt')) onAction?.(id);
}
notifee.onBackgroundEvent(handleEvent);

/** @param {BackgroundNotice} notice */
async function show({ title, text, stopLabel, haltLabel, channelName }) {
  await notifee.createChannel({ id: ID, name: channelName, importance: AndroidImportance.LOW, badge: false });
  await notifee.displayNotification({
    id: ID,
    title,
    body: text,
    android: {
      channelId: ID,
      asForegroundService: true,
      // The data-sync type is cut off after six hours a day.
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE],
      smallIcon: 'ic_notification',
      visibility: AndroidVisibility.PUBLIC,
      onlyAlertOnce: true,
      autoCancel: false,
      pressAction: { id: 'default' },
      actions: [
        { title: haltLabel, pressAction: { id: 'halt' } },
        { title: stopLabel, pressAction: { id: 'stop' } },
      ],
    },
  });
}

/**
 * Receiving goes on without the service, for as long as the app is on the screen; a gap after that is shown.
 * @param {() => Promise<unknown>} step
 */
const attempt = step => void inTurn(step).catch(error => console.warn('Background receive:', error));

/** @type {import('./types').Background} */
export const background = {
  keepsRunning: true,
  open(firstNotice, listener) {
    let notice = firstNotice;
    const stopListening = notifee.onForegroundEvent(handleEvent);
    const gate = createGate(() => {
      onAction = null;
      stopListening();
      NativeModules.ReceiveLocks.release();
      attempt(() => notifee.stopForegroundService().finally(endTask));
    });
    const refresh = () => attempt(async () => gate.isOpen() && show(notice));
    onAction = listener;
    NativeModules.ReceiveLocks.acquire();
    // The service needs no permission, and may start only while the app is visible, so it does not wait for the prompt.
    refresh();
    promptInTurn(() => notifee.requestPermission()).then(refresh, () => {});
    return {
      update(next) {
        notice = next;
        refresh();
      },
      close: gate.close,
    };
  },
};
