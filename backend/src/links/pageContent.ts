import { SIGN_IN_LINK_DURATION_MIN, type AppLink } from '@dutymark/domain';

/** Every value is plain text; `renderPage` escapes it. */
export interface PageContent {
  heading: string;
  paragraphs: string[];
  /** The link that the page opens in the app. */
  link?: AppLink;
}

export const SIGN_IN_INSTRUCTIONS = `Open this link on the phone where you use Dutymark. It works once, for ${SIGN_IN_LINK_DURATION_MIN} minutes.`;

export function buildInvitePage(link: AppLink, agencyName: string): PageContent {
  return {
    heading: `Join ${agencyName}`,
    paragraphs: ['You’ve been invited to Dutymark, the app for your shifts, clock-ins and hours.'],
    link,
  };
}

export function buildSignInPage(link: AppLink): PageContent {
  return {
    heading: 'Sign in to Dutymark',
    paragraphs: [SIGN_IN_INSTRUCTIONS],
    link,
  };
}

export const INVALID_INVITE_PAGE: PageContent = {
  heading: 'This invite is no longer valid.',
  paragraphs: [
    'If you’ve already accepted it, open Dutymark and sign in. Otherwise, ask your agency to send a new one.',
  ],
};

export const ACCOUNT_DELETION_PAGE: PageContent = {
  heading: 'Delete your Dutymark account',
  paragraphs: [
    'In the app, open Account and choose Delete account. Admins find Account on the Agency tab. If you’ve forgotten your password, choose “Forgot?” to get a link by email.',
    'Your login and profile are deleted straight away, and you leave every agency. If you own an agency that has other members, transfer ownership first.',
    'Each agency keeps its employment records: your name and contact details, shifts, clock-ins, notes and timesheets. Ask the agency how long it keeps them.',
  ],
};

export const NOT_FOUND_PAGE: PageContent = {
  heading: 'This link isn’t complete',
  paragraphs: [
    'Open it again from your email or message, or copy all of it into the Dutymark app.',
  ],
};
