import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { LinkingService, MapDestination } from '@/platform/DeviceServices';

/** Keeps the digits of the first number, without an extension or the "(0)" of "+44 (0)20". */
function buildDialerUrl(phoneNumber: string): string {
  const [number] = phoneNumber.match(/\+?\d[^a-z,;+]*/i) ?? [''];
  const dialledNumber = number.startsWith('+') ? number.replace('(0)', '') : number;
  return `tel:${dialledNumber.replace(/[^+\d]/g, '')}`;
}

function buildMapsUrl({ name, address, coordinates }: MapDestination): string {
  if (!coordinates) {
    const query = encodeURIComponent(address ?? name);
    return Platform.OS === 'ios' ? `maps:?q=${query}` : `geo:0,0?q=${query}`;
  }
  const position = `${coordinates.lat},${coordinates.lon}`;
  // Parentheses delimit the label in a geo URI, and encodeURIComponent keeps them.
  const label = encodeURIComponent(name).replaceAll('(', '%28').replaceAll(')', '%29');
  return Platform.OS === 'ios'
    ? `maps:?ll=${position}&q=${label}`
    : `geo:${position}?q=${position}(${label})`;
}

// `canOpenURL` is false for every undeclared scheme, so `openURL` is left to reject instead.
async function openUrl(url: string): Promise<void> {
  await openURL(url);
}

export const linking: LinkingService = {
  openDialer: (phoneNumber) => openUrl(buildDialerUrl(phoneNumber)),
  openMail: (emailAddress) =>
    openUrl(`mailto:${emailAddress.split('@').map(encodeURIComponent).join('@')}`),
  openMaps: (destination) => openUrl(buildMapsUrl(destination)),
  openWebPage: openUrl,
  openSettings,
};
