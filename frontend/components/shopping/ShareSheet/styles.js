import { COLORS } from '@/styles/theme';

/** In print, the theme's dark background colours are the text colours. */
export const PRINT_STYLE = `
  @page { margin: 16mm; }
  body { margin: 24px; font: 14px/1.4 system-ui, sans-serif; color: ${COLORS.page}; }
  h1 { margin: 0; padding-bottom: 10px; font-size: 24px; border-bottom: 3px solid ${COLORS.accent}; }
  h2 { margin: 22px 0 2px; font-size: 11px; letter-spacing: 1px; text-transform: uppercase; break-after: avoid; color: ${COLORS.accentDeep}; }
  ul { margin: 0; padding: 0; }
  li { display: flex; gap: 12px; padding: 7px 0; border-bottom: 1px solid ${COLORS.soft}; break-inside: avoid; }
  li::before { content: ''; width: 15px; height: 15px; border: 1.5px solid ${COLORS.faint}; border-radius: 50%; }
  p { flex: 1; margin: 0; overflow-wrap: anywhere; }
  small { display: block; color: ${COLORS.raised}; }
`;
