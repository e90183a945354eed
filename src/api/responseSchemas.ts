import * as z from 'zod';

import type { Track } from '@/api/generated';
import {
  zErrorResponse,
  zHttpValidationError,
  zRating,
  zTrack,
  zTripDetail,
  zTripSummary,
  zUser,
} from '@/api/generated/zod.gen';

function isPosition(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    typeof value[0] === 'number' &&
    typeof value[1] === 'number' &&
    (typeof value[2] === 'number' || value[2] === null)
  );
}

// The generated tuple schema copies every position, which dominates a sync without a JIT.
const geometrySchema = z.custom<Track['geometry']>(
  (value) => Array.isArray(value) && value.every(isPosition),
);

export const trackSchema = zTrack.extend({ geometry: geometrySchema });
export const tripDetailSchema = zTripDetail.extend({ tracks: z.array(trackSchema) });
export const tripListSchema = z.array(zTripSummary);
// The back office chooses user ids, and the server accepts any UUID version and variant.
export const userSchema = zUser.extend({ id: z.guid() });
export const savedRatingSchema = zRating.pick({ id: true });
export const errorBodySchema = z.union([zErrorResponse, zHttpValidationError.required()]);
