const light = {
  background: '#FFFFFF',
  /** Fields, chips, the band between posts and the chat wallpaper. */
  sunken: '#F1F3EF',
  /** Sheets, and the bubbles of others. */
  raised: '#FFFFFF',
  pressed: '#E4E8E1',
  line: '#DDE2DA',
  /** The edge of a control, which must stand out by itself. */
  outline: '#7A857D',
  text: '#14201A',
  textMuted: '#526058',
  action: '#0A5C3B',
  actionPressed: '#07452C',
  onAction: '#FFFFFF',
  actionSoft: '#DCEFE2',
  ownBubble: '#CFEBD8',
  /** The exercise-book cover: the welcome screen, the icon and the splash. */
  cover: '#0A4630',
  onCover: '#F7F4E8',
  /** The cloth tape down the cover's spine. */
  spine: '#073423',
  attention: '#F2A91E',
  onAttention: '#2B1B00',
  attentionSoft: '#FDF1D6',
  attentionText: '#754A00',
  danger: '#B3261E',
  onDanger: '#FFFFFF',
  dangerSoft: '#FCEBE9',
  scrim: 'rgba(10, 18, 14, 0.55)',
  /** Behind a video or a photo that fills the screen. */
  theatre: '#000000',
  /** Behind words that lie on a photo. */
  veil: 'rgba(0, 0, 0, 0.68)',
  onTheatre: '#FFFFFF',
};
export type Palette = typeof light;

const dark: Palette = {
  background: '#111513',
  sunken: '#1B211E',
  raised: '#262E2A',
  pressed: '#2F3833',
  line: '#2C3430',
  outline: '#7F8C84',
  text: '#E9EEEA',
  textMuted: '#A5B1A9',
  action: '#6FD3A0',
  actionPressed: '#93E0B8',
  onAction: '#04281A',
  actionSoft: '#173B2B',
  ownBubble: '#174531',
  cover: '#0A3524',
  onCover: '#F7F4E8',
  spine: '#07281B',
  attention: '#F5B840',
  onAttention: '#2B1B00',
  attentionSoft: '#382B0D',
  attentionText: '#F7CF7C',
  danger: '#FFB4AB',
  onDanger: '#3B0906',
  dangerSoft: '#421B18',
  scrim: 'rgba(0, 0, 0, 0.65)',
  theatre: '#000000',
  veil: 'rgba(0, 0, 0, 0.68)',
  onTheatre: '#FFFFFF',
};

export const palettes = { light, dark };

type Tint = { ground: string; ink: string };

/** The grounds of avatars. A student keeps the same place in both lists. */
export const tints: Record<keyof typeof palettes, readonly [Tint, ...Tint[]]> = {
  light: [
    { ground: '#D5EBDC', ink: '#0A4F33' },
    { ground: '#F8E5BC', ink: '#664000' },
    { ground: '#D9E5F5', ink: '#1D4373' },
    { ground: '#F6DDD2', ink: '#7D3115' },
    { ground: '#E7DFF3', ink: '#4E3480' },
    { ground: '#D0EAEA', ink: '#0D5054' },
    { ground: '#F5DCE6', ink: '#7B2549' },
  ],
  dark: [
    { ground: '#1D4431', ink: '#B4E8CA' },
    { ground: '#4A3810', ink: '#F7DA9B' },
    { ground: '#213A58', ink: '#BFD8F7' },
    { ground: '#522C1D', ink: '#F8CBB7' },
    { ground: '#3A2F55', ink: '#DACDF5' },
    { ground: '#174244', ink: '#AEE3E4' },
    { ground: '#502639', ink: '#F7C6DA' },
  ],
};

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radius = { sm: 6, md: 10, lg: 16, round: 999 } as const;

export const typography = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '800' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} as const;

export const size = {
  target: 44,
  control: 48,
  icon: { sm: 16, md: 20, lg: 24 },
  avatar: { sm: 36, md: 44, lg: 80 },
  /** The bar at the top of a screen, and the tabs at the bottom. */
  bar: 56,
  /** A rule of the page, the edge of a focused control, and the amber margin. */
  stroke: { rule: 1, focus: 2, margin: 3 },
  /** The widest that a form or a sheet gets. */
  form: 440,
  /** The name label on the cover. */
  label: 280,
  rail: 200,
  /** The widest that a column of text gets. */
  column: 640,
  /** From this width the tabs become a side rail. */
  wide: 840,
} as const;

export const opacity = { disabled: 0.45, pressed: 0.75 } as const;
