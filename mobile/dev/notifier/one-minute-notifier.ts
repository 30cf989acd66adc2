import type { Clock } from '../../src/platform/clock';
import type { Notifier } from '../../src/platform/notifier/notifier';

const DELIVERY_DELAY_MS = 60_000;

/** Delivers each date reminder one minute after it is scheduled, to test it with the app closed. */
export function createOneMinuteNotifier(notifier: Notifier, clock: Clock): Notifier {
  return {
    ...notifier,
    schedule: (notification) => {
      if (notification.deliveryTime === null) return notifier.schedule(notification);
      const deliveryTime = new Date(clock.now().getTime() + DELIVERY_DELAY_MS);
      return notifier.schedule({ ...notification, deliveryTime });
    },
  };
}
