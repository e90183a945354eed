/** The stacking order of the map's overlays. Markers are always above lines. */
export const Z_INDEXES = {
  casing: 1,
  track: 2,
  completedTrack: 3,
  legCasing: 4,
  leg: 5,
  arrow: 10,
  endpoint: 20,
  destination: 25,
  pin: 30,
  accommodation: 40,
  turn: 50,
  traveller: 60,
} as const;
