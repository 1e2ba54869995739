import { lightColors, radii, textStyles } from '@dutymark/theme';
import { escape as escapeHtml } from 'es-toolkit';

import type { Email } from './dependencies';

/** Every value is plain text; `renderEmail` escapes it. */
interface EmailContent {
  to: string;
  subject: string;
  heading: string;
  paragraphs: string[];
  action?: { label: string; url: string };
  footer: string;
}

const { accent, background, border, mutedText, onAccent, surface, text } = lightColors;

function renderParagraph(paragraph: string): string {
  return `<p style="margin:0 0 16px">${escapeHtml(paragraph).replaceAll('\n', '<br>')}</p>`;
}

function renderAction({ label, url }: NonNullable<EmailContent['action']>): string {
  return `<a href="${escapeHtml(url)}" style="display:inline-block;padding:14px 24px;border-radius:${radii.control}px;background:${accent};color:${onAccent};font-weight:700;text-decoration:none">${escapeHtml(label)}</a>`;
}

export function renderEmail({
  to,
  subject,
  heading,
  paragraphs,
  action,
  footer,
}: EmailContent): Email {
  const actionLines = action ? [`${action.label}: ${action.url}`] : [];
  return {
    to,
    subject,
    text: [heading, ...paragraphs, ...actionLines, footer].join('\n\n'),
    html: `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"></head>
<body style="margin:0;padding:32px 16px;background:${background};color:${text};font:${textStyles.body.fontSize}px/1.5 Figtree,system-ui,Helvetica,Arial,sans-serif">
<div style="max-width:520px;margin:0 auto;overflow-wrap:anywhere">
<p style="margin:0 0 16px;color:${accent};font-size:${textStyles.heading.fontSize}px;font-weight:700">Dutymark</p>
<div style="padding:24px;border:1px solid ${border};border-radius:${radii.card}px;background:${surface}">
<h1 style="margin:0 0 12px;font-size:${textStyles.heading.fontSize}px;line-height:1.3">${escapeHtml(heading)}</h1>
${paragraphs.map(renderParagraph).join('\n')}
${action ? renderAction(action) : ''}
</div>
<p style="margin:16px 0 0;color:${mutedText};font-size:${textStyles.caption.fontSize}px">${escapeHtml(footer)}</p>
</div>
</body>
</html>`,
  };
}
