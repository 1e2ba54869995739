import { buildLinkUrl, type AppLink } from '@dutymark/domain';
import { escape as escapeHtml } from 'es-toolkit';

import type { LinkConfig } from '../platform/dependencies';
import type { PageContent } from './pageContent';
import { PAGE_STYLES } from './pageStyles';

// The lucide icon `map-pin-check`.
const LOGO = `<svg role="img" aria-label="Dutymark" width="64" height="64" viewBox="0 0 24 24" fill="none" stroke="currentColor" stroke-width="2" stroke-linecap="round" stroke-linejoin="round">
<path d="M19.43 12.935c.357-.967.57-1.955.57-2.935a8 8 0 0 0-16 0c0 4.993 5.539 10.193 7.399 11.799a1 1 0 0 0 1.202 0 32.197 32.197 0 0 0 .813-.728"/>
<circle cx="12" cy="10" r="3"/><path d="m16 18 2 2 4-4"/>
</svg>`;

function renderButton(label: string, url: string): string {
  return `<a href="${escapeHtml(url)}" rel="noreferrer">${label}</a>`;
}

/** Installing the app loses the link, so the page displays it for copying. */
function renderPasteInstructions({ type, token }: AppLink, baseUrl: string): string {
  return `<p>After installing, open this link again. Or copy it and choose “I have an invite link” in the app.</p>
<code>${escapeHtml(buildLinkUrl(baseUrl, type, token))}</code>`;
}

export function renderPage(
  { heading, paragraphs, link }: PageContent,
  { appStoreUrl, baseUrl, playStoreUrl }: LinkConfig,
): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escapeHtml(heading)}</title>
<style>${PAGE_STYLES}</style>
</head>
<body>
<main>
${LOGO}
<h1>${escapeHtml(heading)}</h1>
${paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`).join('\n')}
${link ? renderButton('Open in Dutymark', `dutymark://${link.type}?token=${link.token}`) : ''}
<section>
<h2>Don’t have the app?</h2>
<nav>${renderButton('App Store', appStoreUrl)}${renderButton('Google Play', playStoreUrl)}</nav>
${link ? renderPasteInstructions(link, baseUrl) : ''}
</section>
</main>
</body>
</html>`;
}
