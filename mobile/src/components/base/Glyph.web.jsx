// The built page has a style rule for each icon that the source names: see scripts/web/fonts.js.
const StyledGlyph = ({ name, size, color }) => <span data-icon={name} style={{ fontSize: size, color }} />;

// Expo's development server runs no such build, so it takes the whole icon set, as phones do.
export const Glyph = __DEV__ ? require('./Glyph.jsx').Glyph : StyledGlyph;
