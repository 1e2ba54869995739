import { renderEmail } from './renderEmail';

const MARKUP = '<b>"Care" & Co</b>';
const content = {
  to: 'ana@example.com',
  subject: MARKUP,
  heading: MARKUP,
  paragraphs: [MARKUP],
  action: { label: MARKUP, url: 'https://links.example.com/invite?token=abc' },
  footer: MARKUP,
};

it('escapes every value in the HTML part', () => {
  const { html } = renderEmail(content);

  expect(html).not.toContain('<b>');
  expect(html.match(/&lt;b&gt;&quot;Care&quot; &amp; Co/g)).toHaveLength(4);
});

it('includes the action URL in the text part', () => {
  expect(renderEmail(content).text).toContain(content.action.url);
});
