declare module 'virtual:icon-glyphs' {
  /** The code point of each icon that the source names. */
  const glyphs: Record<string, number>;
  export default glyphs;
}
