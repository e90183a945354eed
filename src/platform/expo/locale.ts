import { getLocales } from 'expo-localization';

import type { Units } from '@/domain/models';

export function getLocaleUnits(): Units {
  const [{ measurementSystem }] = getLocales();
  return measurementSystem === 'us' || measurementSystem === 'uk' ? 'mi' : 'km';
}
