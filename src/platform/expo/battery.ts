import { getBatteryLevelAsync } from 'expo-battery';

import type { BatteryService } from '@/platform/DeviceServices';

export const battery: BatteryService = {
  async getLevelPercent() {
    // The level is -1 when unknown, and single-precision, so 20% can exceed 0.2.
    const level = await getBatteryLevelAsync();
    return level < 0 ? null : Math.round(level * 100);
  },
};
