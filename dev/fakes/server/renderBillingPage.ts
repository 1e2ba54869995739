import { PLAN_TIER_LABELS, type Plan } from '@dutymark/domain';
import { lightColors, radii } from '@dutymark/theme';
import { escape as escapeHtml } from 'es-toolkit';

const { accent, background, border, mutedText, onAccent, surface, text } = lightColors;

/** The fake hosted billing page. Each button posts a `status` to the page's own URL. */
export function renderBillingPage(agencyName: string, { status, tier }: Plan): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>Test billing</title>
<style>
body { margin: 0; padding: 32px 16px; background: ${background}; color: ${text}; font-family: system-ui, sans-serif; line-height: 1.5 }
form { display: grid; gap: 12px; max-width: 400px; margin: auto; padding: 24px; border: 1px solid ${border}; border-radius: ${radii.card}px; background: ${surface}; overflow-wrap: anywhere }
h1, p { margin: 0 }
small { color: ${mutedText} }
button { padding: 14px; border: 0; border-radius: ${radii.control}px; background: ${accent}; color: ${onAccent}; font: inherit; font-weight: 700; cursor: pointer }
</style>
</head>
<body>
<form method="post">
<h1>${escapeHtml(agencyName)}</h1>
<p>${PLAN_TIER_LABELS[tier]} plan, status <strong>${status}</strong></p>
<button name="status" value="active">Pay invoice</button>
<button name="status" value="past_due">Miss a payment</button>
<button name="status" value="cancelled">Cancel subscription</button>
<small>Test billing: nothing is charged. Return to Billing in the app to see the change.</small>
</form>
</body>
</html>`;
}
