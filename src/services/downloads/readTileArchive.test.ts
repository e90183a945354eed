import * as fc from 'fast-check';
import { zipSync } from 'fflate';

import { readTileArchive } from '@/services/downloads/readTileArchive';

const TILE_BYTES = new Uint8Array(200).fill(7);

function buildArchive(entries, level = 0) {
  return zipSync(entries, { level });
}

test('returns each tile under its path without the extension', () => {
  const tiles = readTileArchive(buildArchive({ '15/1/2.jpg': TILE_BYTES }));

  expect(tiles).toEqual([{ path: '15/1/2', bytes: TILE_BYTES }]);
});

test.each(['../15/1/2.jpg', '/15/1/2.jpg', '15/1/2.js'])('rejects the entry name %s', (name) => {
  expect(() => readTileArchive(buildArchive({ [name]: TILE_BYTES }))).toThrow('invalid name');
});

test('rejects a compressed entry', () => {
  const archive = buildArchive({ '15/1/2.jpg': TILE_BYTES }, 9);

  expect(() => readTileArchive(archive)).toThrow('compression method 8');
});

test('rejects an empty tile', () => {
  const archive = buildArchive({ '15/1/2.jpg': new Uint8Array() });

  expect(() => readTileArchive(archive)).toThrow('entry of 0 bytes');
});

test('a mutated archive is rejected, or yields only non-empty tiles within its own size', () => {
  const original = buildArchive({ '15/1/2.jpg': TILE_BYTES, '15/1/3.jpg': TILE_BYTES });
  const mutation = fc.record({ index: fc.nat(original.length - 1), value: fc.nat(255) });

  function readMutatedArchive(mutations) {
    const archive = original.slice();
    mutations.forEach(({ index, value }) => (archive[index] = value));
    try {
      return readTileArchive(archive);
    } catch {
      return [];
    }
  }

  fc.assert(
    fc.property(fc.array(mutation, { maxLength: 6 }), (mutations) => {
      for (const { path, bytes } of readMutatedArchive(mutations)) {
        expect(path).toMatch(/^\d+\/\d+\/\d+$/);
        expect(bytes.length).toBeGreaterThan(0);
        expect(bytes.length).toBeLessThan(original.length);
      }
    }),
    { seed: 1, numRuns: 5000 },
  );
});
