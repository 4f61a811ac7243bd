// Paths on a 24-unit square. Android's web view has no icon font, so the map carries its own few shapes.
export const GLYPHS = {
  mechanic:
    'M21.5 6.2l-3.6 3.6-3-.7-.7-3 3.6-3.6a6.2 6.2 0 0 0-8 7.7l-6.7 6.7a2.8 2.8 0 0 0 4 4l6.7-6.7a6.2 6.2 0 0 0 7.7-8z',
  place: 'M12 3l10 9h-3v8h-5v-6h-4v6H5v-8H2z',
  car: 'M6.5 5h11l2.5 6h1v9h-3.5v-2h-11v2H3v-9h1zm1.3 2l-1.6 4h11.6l-1.6-4zM5.5 13v2.5H8V13zM16 13v2.5h2.5V13z',
};

/** A teardrop 36 wide and 46 high, whose tip is the place. */
export const PIN = {
  width: 36,
  height: 46,
  path: 'M18 44C8 32.5 2 25.5 2 17.5a16 15.5 0 0 1 32 0c0 8-6 15-16 26.5z',
};
