import { readFileSync } from 'node:fs';

import { TEXT_VARIANTS } from '../../src/constants/theme';

/** The font's own line height in ems, from its OpenType `head` and `hhea` tables. */
function readLineHeightRatio(fontFamily) {
  const [, weightName] = fontFamily.split('_');
  const font = readFileSync(
    require.resolve(`@expo-google-fonts/geist/${weightName}/${fontFamily}.ttf`),
  );
  // A table record is a tag, a checksum and an offset, 4 bytes each.
  const readTableOffset = (tag) => font.readUInt32BE(font.indexOf(tag) + 8);
  const unitsPerEm = font.readUInt16BE(readTableOffset('head') + 18);
  const ascender = font.readInt16BE(readTableOffset('hhea') + 4);
  const descender = font.readInt16BE(readTableOffset('hhea') + 6);
  const lineGap = font.readInt16BE(readTableOffset('hhea') + 8);
  return (ascender - descender + lineGap) / unitsPerEm;
}

// iOS does not centre text in a line that is shorter than the font's own.
test.each(Object.entries(TEXT_VARIANTS))(
  'the line height of %s is at least that of its font',
  (_variantName, { fontFamily, fontSize, lineHeight }) => {
    expect(lineHeight / fontSize).toBeGreaterThanOrEqual(readLineHeightRatio(fontFamily));
  },
);
