export const LOGO_BACKGROUND_COLOR = '#2563EB';

/** The door leaves and arrow, in a 64 × 64 view box. */
export const LOGO_GLYPH = `
  <path d="M25 17l7-6 7 6" fill="none" stroke="#FFFFFF" stroke-width="3.2" stroke-linecap="round" stroke-linejoin="round"/>
  <rect x="17" y="23" width="13.5" height="29" rx="2.5" fill="#FFFFFF"/>
  <rect x="33.5" y="23" width="13.5" height="29" rx="2.5" fill="#BFDBFE"/>`;

/** The source of the logo on screens, in the PDF and in the generated app icons. */
export const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">
  <rect width="64" height="64" rx="16" fill="${LOGO_BACKGROUND_COLOR}"/>${LOGO_GLYPH}
</svg>`;
