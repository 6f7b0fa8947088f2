// `require('expo-location').gps` steers it: set `granted`, `canAskAgain` or `enabled`, or call `moveTo` inside `act`.
// It starts at the town's centre, and keeps what a test set until `reset()`.
jest.mock('expo-location', () => {
  const { TOWN_CENTRE } = require('@/dev/sample/town');
  const reading = () => ({ coords: { latitude: gps.fix.lat, longitude: gps.fix.lng, accuracy: gps.fix.accuracy } });
  const permission = async () => ({ granted: gps.granted, canAskAgain: gps.canAskAgain });

  const gps = {
    watchers: new Set(),
    reset: () =>
      void Object.assign(gps, {
        granted: true,
        canAskAgain: true,
        enabled: true,
        fix: { ...TOWN_CENTRE, accuracy: 8 },
      }),
    moveTo(position) {
      gps.fix = { accuracy: 8, ...position };
      for (const watcher of gps.watchers) watcher(reading());
    },
  };
  gps.reset();

  return {
    gps,
    Accuracy: { High: 4 },
    getForegroundPermissionsAsync: jest.fn(permission),
    requestForegroundPermissionsAsync: jest.fn(permission),
    hasServicesEnabledAsync: jest.fn(async () => gps.enabled),
    getLastKnownPositionAsync: jest.fn(async () => null),
    watchHeadingAsync: jest.fn(async () => ({ remove: jest.fn() })),
    watchPositionAsync: jest.fn(async (_options, watcher) => {
      gps.watchers.add(watcher);
      if (gps.enabled && gps.fix) watcher(reading());
      return { remove: () => gps.watchers.delete(watcher) };
    }),
  };
});
