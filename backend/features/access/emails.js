import { CODE_LIFETIME_MINUTES } from '#domain/records/access.js';
import { createTranslator } from '../../core/translation.js';

/** Turns `compose(t, details)` into a function of `(language, details)`. */
const defineEmail = (compose) => (language, details) => ({
  ...compose(createTranslator(language), details),
  language,
});

const createSignInAction = (t, publicUrl) => ({ label: t('Open Innlet'), url: `${publicUrl}/app/` });

export const composeCodeEmail = defineEmail((t, { code }) => ({
  subject: t('{{code}} is your Innlet code', { code }),
  body: [
    t('Enter this code to sign in to Innlet. It works once, for {{minutes}} minutes.', {
      minutes: CODE_LIFETIME_MINUTES,
    }),
    t('If you didn’t ask for it, you can ignore this email.'),
  ].join('\n\n'),
  highlight: code,
}));

// Anyone can name any address in a request, so this email repeats nothing that they typed.
export const composeRequestReceivedEmail = defineEmail((t) => ({
  subject: t('We have your request for Innlet'),
  body: t(
    'Thank you for asking for access to Innlet. We’ll write again as soon as your request has been looked at.',
  ),
}));

/** For the server's operator, whose commands and documentation are in English. */
export const composeNewRequestEmail = ({ name, businessName, email, apartmentCount }) => ({
  subject: 'A host asks for access to Innlet',
  body: `Name: ${name}\nBusiness: ${businessName}\nEmail: ${email}\nApartments: ${apartmentCount}\n\nTo let them in, run: npm run admin -- approve "${email}"`,
});

export const composeApprovalEmail = defineEmail((t, { publicUrl }) => ({
  subject: t('Your Innlet access is approved'),
  body: t('Your workspace is ready. Sign in with this email address and we’ll send you a code.'),
  action: createSignInAction(t, publicUrl),
}));

export const composeRejectionEmail = defineEmail((t) => ({
  subject: t('Your request for Innlet'),
  body: t('We’re sorry: we can’t offer you a workspace at the moment.'),
}));

export const composeSuspensionEmail = defineEmail((t) => ({
  subject: t('Your Innlet workspace is suspended'),
  body: t(
    'Nobody can sign in to your workspace for now, and it sends no messages to guests. Nothing has been deleted.',
  ),
}));

export const composeInviteEmail = defineEmail((t, { inviter, workspaceName, publicUrl }) => ({
  subject: t('{{inviter}} invites you to {{workspaceName}} on Innlet', { inviter, workspaceName }),
  body: t(
    '{{inviter}} has added you to the team at {{workspaceName}}. Sign in with this email address and we’ll send you a code.',
    { inviter, workspaceName },
  ),
  action: createSignInAction(t, publicUrl),
}));

export const composeOwnershipEmail = defineEmail((t, { ownerName, workspaceName, publicUrl }) => ({
  subject: t('You now own {{workspaceName}} on Innlet', { workspaceName }),
  body: t('{{ownerName}} has handed {{workspaceName}} over to you, and stays on the team as a manager.', {
    ownerName,
    workspaceName,
  }),
  action: createSignInAction(t, publicUrl),
}));

export const composeDeletionEmail = defineEmail((t, { ownerName, workspaceName }) => ({
  subject: t('{{workspaceName}} has been deleted from Innlet', { workspaceName }),
  body: t(
    '{{ownerName}} has deleted {{workspaceName}}, with all its bookings, messages, tasks and files. Any other workspace of yours is unchanged: sign in again to open it.',
    { ownerName, workspaceName },
  ),
}));
