/** The Sayleaf mark on a 96 by 96 canvas, shared by the UI and the app icons. */
export const LEAF_MARK = {
  size: 96,
  backgroundColor: '#0072EF',
  foregroundColor: '#FFFFFF',
  leafPath:
    'M74 22C76 53 65 73 43 73C38 73 34 72 30 70L24 76L20 72L26 66C24 62 23 58 23 53C23 31 43 20 74 22Z',
  /** Waveform bars, stroked in `backgroundColor` with round caps. */
  waveformPath: 'M35 49V57M44 41V62M53 35V59M62 38V49',
  waveformStrokeWidth: 5,
} as const;
