import {
  darkColors,
  lightColors,
  radii,
  sizes,
  spacing,
  textStyles,
  type ThemeColors,
} from '@dutymark/theme';

function renderColorVariables(colors: ThemeColors): string {
  return `:root {
    --background: ${colors.background};
    --surface: ${colors.surface};
    --track: ${colors.track};
    --border: ${colors.border};
    --text: ${colors.text};
    --muted-text: ${colors.mutedText};
    --accent: ${colors.accent};
    --accent-tint: ${colors.tones.accent.tint};
    --on-accent: ${colors.onAccent};
  }`;
}

export const PAGE_STYLES = `
  ${renderColorVariables(lightColors)}
  @media (prefers-color-scheme: dark) { ${renderColorVariables(darkColors)} }
  * { box-sizing: border-box; margin: 0; }
  body {
    padding: ${2 * spacing.xl}px ${spacing.xl}px;
    background: var(--background);
    color: var(--text);
    font: ${textStyles.lead.fontSize}px/1.45 Figtree, system-ui, Helvetica, Arial, sans-serif;
    overflow-wrap: anywhere;
  }
  main { display: grid; gap: ${spacing.lg}px; max-width: 440px; margin: 0 auto; }
  h1 { font-size: ${textStyles.title.fontSize}px; line-height: 1.2; }
  h2 { font-size: ${textStyles.subheading.fontSize}px; }
  p { color: var(--muted-text); }
  svg {
    padding: 14px;
    border-radius: ${radii.card}px;
    background: var(--accent);
    color: var(--on-accent);
  }
  section {
    display: grid;
    gap: ${spacing.md}px;
    margin-top: ${spacing.sm}px;
    padding: ${spacing.lg}px;
    border: 1px solid var(--border);
    border-radius: ${radii.card}px;
    background: var(--surface);
    font-size: ${textStyles.body.fontSize}px;
  }
  nav { display: flex; flex-wrap: wrap; gap: ${spacing.sm}px; }
  a {
    display: grid;
    place-items: center;
    min-height: ${sizes.control}px;
    padding: 0 ${spacing.md}px;
    border-radius: ${radii.control}px;
    background: var(--accent);
    color: var(--on-accent);
    font-weight: 700;
    text-decoration: none;
  }
  nav a { flex: auto; background: var(--accent-tint); color: var(--accent); }
  code {
    padding: ${spacing.md}px;
    border-radius: ${radii.small}px;
    background: var(--track);
    font-size: ${textStyles.caption.fontSize}px;
    -webkit-user-select: all;
    user-select: all;
  }
`;
