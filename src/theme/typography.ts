import type { TextStyle } from 'react-native';

export const TYPOGRAPHY = {
  display: { fontSize: 56, fontWeight: '800', letterSpacing: -1.5 },
  title: { fontSize: 28, fontWeight: '800', letterSpacing: -0.6 },
  figure: { fontSize: 24, fontWeight: '800', letterSpacing: -0.4 },
  headline: { fontSize: 17, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 15, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 19 },
  small: { fontSize: 12, lineHeight: 15, fontWeight: '600' },
} satisfies Record<string, TextStyle>;
