import type { LocationService } from '@/platform/DeviceServices';

import type { SimulatedPhone } from './SimulatedPhone';

export function createSimulatedLocation(phone: SimulatedPhone): LocationService {
  function assertAccess(): void {
    if (!phone.hasLocationAccess()) {
      throw new Error(`Location is unavailable: locationAccess is ${phone.state.locationAccess}`);
    }
  }

  return {
    getAccess: async () => phone.state.locationAccess,
    async requestAccess() {
      if (phone.state.locationAccess === 'undetermined') {
        phone.recordActivity('permissionPrompts', 'location');
        phone.setState({ locationAccess: phone.state.locationAnswer });
      }
      return phone.state.locationAccess;
    },
    getBackgroundPermission: async () => phone.state.backgroundPermission,
    async requestBackgroundPermission() {
      if (phone.state.backgroundPermission === 'undetermined') {
        phone.recordActivity('permissionPrompts', 'background');
        phone.setState({ backgroundPermission: phone.state.backgroundAnswer });
      }
      return phone.state.backgroundPermission;
    },
    async watchPosition(onFix) {
      assertAccess();
      phone.positionWatchers.add(onFix);
      return () => phone.positionWatchers.delete(onFix);
    },
    getLastKnownFix: async () => (phone.hasLocationAccess() ? phone.state.lastFix : null),
    defineTrackingTask(onFixes) {
      phone.trackingTask = onFixes;
    },
    async startTracking() {
      assertAccess();
      phone.setState({ isTracking: true });
    },
    stopTracking: async () => phone.setState({ isTracking: false }),
  };
}
