import { DOMParser } from '@xmldom/xmldom';
import { readFileSync } from 'node:fs';

import type { Fix, TrackGeometry } from '@/domain/models';

/** What a phone reports under an open sky. Used for files that record no accuracy. */
const DEFAULT_ACCURACY_M = 5;

function getChildText(element: Element, localName: string): string | null {
  return element.getElementsByTagNameNS('*', localName).item(0)?.textContent ?? null;
}

/** Returns the track points of a GPX file. `t` is NaN in a planned route, which has no times. */
export function readGpxFixes(gpxPath: string): Fix[] {
  const document = new DOMParser().parseFromString(readFileSync(gpxPath, 'utf8'), 'text/xml');
  return Array.from(document.getElementsByTagName('trkpt'), (point) => {
    const ele = getChildText(point, 'ele');
    const accuracy = getChildText(point, 'accuracy') ?? getChildText(point, 'accuracy_horizontal');
    return {
      t: Date.parse(getChildText(point, 'time') ?? ''),
      lat: Number(point.getAttribute('lat')),
      lon: Number(point.getAttribute('lon')),
      ele: ele === null ? null : Number(ele),
      accuracyM: Number(accuracy ?? DEFAULT_ACCURACY_M),
    };
  });
}

export function toGeometry(fixes: Fix[]): TrackGeometry {
  return fixes.map(({ lon, lat, ele }) => [lon, lat, ele]);
}
