export const PALETTES = {
  dark: {
    isDark: true,
    page: '#0F1115',
    card: '#181B20',
    raised: '#20242B',
    border: '#2C313A',
    outline: '#6B7280',
    scrim: '#000000A6',
    shadow: '#00000066',
    text: '#FFFFFF',
    soft: '#D8D8DD',
    muted: '#9A9AA0',
    accent: '#4BEBD8',
    onAccent: '#04302B',
    solo: '#B3ACFF',
    social: '#FFBE6B',
    paid: '#FF7AB0',
    good: '#5DDB8C',
    warn: '#FFD34D',
    amber: '#FFC53D',
    danger: '#FF8A80',
    // Ten hues, far enough apart that Android's pin, which keeps only the hue, tells them apart.
    red: '#FF8578',
    orange: '#FFA851',
    yellow: '#EFDB52',
    lime: '#A8E05A',
    green: '#5FDD85',
    teal: '#4FDCD8',
    blue: '#69B7FF',
    violet: '#A79BFF',
    magenta: '#E08AF7',
    pink: '#FF86BE',
  },
  light: {
    isDark: false,
    page: '#F2F2F7',
    card: '#FFFFFF',
    raised: '#F8F8FA',
    border: '#D9D9DE',
    outline: '#8A8A90',
    scrim: '#1C1C1E73',
    shadow: '#1C1C1E24',
    text: '#1C1C1E',
    soft: '#3A3A3C',
    muted: '#636368',
    accent: '#07706A',
    onAccent: '#FFFFFF',
    solo: '#5546C8',
    social: '#9A4E00',
    paid: '#C00A5A',
    good: '#17763A',
    warn: '#875A00',
    // For bars and dots. A true amber is too pale for text, which takes `warn`.
    amber: '#D98A00',
    danger: '#BA1F1A',
    red: '#CC2F21',
    orange: '#B85C00',
    yellow: '#857400',
    lime: '#4F8009',
    green: '#13823A',
    teal: '#077E7C',
    blue: '#1169C4',
    violet: '#5A47DB',
    magenta: '#9F2BBF',
    pink: '#C91F73',
  },
};

export const SKY = {
  zenith: '#111833',
  dusk: '#34326B',
  glow: '#C47F68',
  moon: '#FFF3D6',
  far: '#23244A',
  near: '#14162B',
};

const CATEGORY_LOOKS = {
  food: { icon: 'silverware-fork-knife', hue: 'red' },
  coffee: { icon: 'coffee', hue: 'orange' },
  bars: { icon: 'glass-cocktail', hue: 'pink' },
  music: { icon: 'music', hue: 'magenta' },
  art: { icon: 'palette', hue: 'violet' },
  history: { icon: 'pillar', hue: 'yellow' },
  nature: { icon: 'pine-tree', hue: 'green' },
  sport: { icon: 'hiking', hue: 'blue' },
  baths: { icon: 'hot-tub', hue: 'teal' },
  markets: { icon: 'storefront', hue: 'lime' },
};

// Editors can add a category without a release.
const PLAIN_LOOK = { icon: 'map-marker', hue: 'muted' };

export const categoryLook = (categoryId) => CATEGORY_LOOKS[categoryId] ?? PLAIN_LOOK;

export const tint = (colour, share = 0.16) =>
  colour +
  Math.round(share * 255)
    .toString(16)
    .padStart(2, '0');
