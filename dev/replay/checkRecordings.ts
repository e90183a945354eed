import { readFileSync } from 'node:fs';
import path from 'node:path';

import { checkTarget, printTable } from '../bench/report';
import { findDataPath } from '../dataDirectory';
import { readGpxFixes, toGeometry } from './readGpx';
import { replayScenario } from './replayScenario';

const MAX_DISTANCE_ERROR_PERCENT = 5;
/** The reference sums every segment, so it includes the drift during rests. */
const MAX_DISTANCE_ERROR_WITH_RESTS_PERCENT = 10;
const MIN_REST_RATIO = 0.25;
const MAX_MOVING_TIME_ERROR_PERCENT = 15;

interface Reference {
  file: string;
  distanceM: number;
  durationSec: number;
  movingSec: number;
}

function readReferences(csvPath: string): Reference[] {
  const lines = readFileSync(csvPath, 'utf8').trim().split(/\r?\n/);
  const [header, ...rows] = lines.map((line) => line.split(','));
  return rows.map((cells) => ({
    file: cells[header.indexOf('file')],
    distanceM: Number(cells[header.indexOf('length_2d_m')]),
    durationSec: Number(cells[header.indexOf('duration_s')]),
    movingSec: Number(cells[header.indexOf('gpxpy_moving_time_s')]),
  }));
}

function checkError(actual: number, expected: number, maxPercent: number): string {
  const errorPercent = (actual / expected - 1) * 100;
  const description = `${errorPercent.toFixed(1).padStart(5)}%, within ${maxPercent}%`;
  return checkTarget(description, Math.abs(errorPercent) <= maxPercent);
}

function compareRecording(directory: string, reference: Reference) {
  const fixes = readGpxFixes(path.join(directory, reference.file));
  const { distanceM, movingSec, gainM } = replayScenario({
    activity: reference.file.startsWith('ride') ? 'cycling' : 'walking',
    offRouteThresholdM: 50,
    startedAt: fixes[0].t,
    track: toGeometry(fixes),
    accommodation: null,
    events: fixes.map((fix) => ({ type: 'fix', ...fix })),
  });
  const maxDistanceErrorPercent =
    1 - reference.movingSec / reference.durationSec >= MIN_REST_RATIO
      ? MAX_DISTANCE_ERROR_WITH_RESTS_PERCENT
      : MAX_DISTANCE_ERROR_PERCENT;
  return {
    recording: reference.file,
    metres: distanceM,
    'distance error': checkError(distanceM, reference.distanceM, maxDistanceErrorPercent),
    'moving s': movingSec,
    'moving time error': checkError(movingSec, reference.movingSec, MAX_MOVING_TIME_ERROR_PERCENT),
    'gain m': gainM,
  };
}

const directory = process.argv[2] ?? findDataPath('recordings');
if (directory) {
  const references = readReferences(path.join(directory, 'recordings.csv'));
  printTable(
    'Totals of real recordings against recordings.csv',
    references.map((reference) => compareRecording(directory, reference)),
  );
}
