import { CODE_LIFETIME_MINUTES } from '#domain/records/access.js';

const signInAt = (publicUrl) => ({ label: 'Open Innlet', url: `${publicUrl}/app/` });

export const codeLetter = (code) => ({
  subject: `${code} is your Innlet code`,
  body: `Enter this code to sign in to Innlet. It works once, for ${CODE_LIFETIME_MINUTES} minutes.\n\nIf you didn’t ask for it, you can ignore this email.`,
  highlight: code,
});

// Anyone can name any address in a request, so this letter repeats nothing that they typed.
export const requestReceivedLetter = () => ({
  subject: 'We have your request for Innlet',
  body: 'Thank you for asking for access to Innlet. We’ll write again as soon as your request has been looked at.',
});

export const newRequestLetter = ({ name, businessName, email, apartmentCount }) => ({
  subject: 'A host asks for access to Innlet',
  body: `Name: ${name}\nBusiness: ${businessName}\nEmail: ${email}\nApartments: ${apartmentCount}\n\nTo let them in, run: npm run admin -- approve "${email}"`,
});

export const approvedLetter = (publicUrl) => ({
  subject: 'Your Innlet access is approved',
  body: 'Your workspace is ready. Sign in with this email address and we’ll send you a code.',
  action: signInAt(publicUrl),
});

export const rejectedLetter = () => ({
  subject: 'Your request for Innlet',
  body: 'We’re sorry: we can’t offer you a workspace at the moment.',
});

export const suspendedLetter = () => ({
  subject: 'Your Innlet workspace is suspended',
  body: 'Nobody can sign in to your workspace for now, and it sends no messages to guests. Nothing has been deleted.',
});

export const inviteLetter = ({ inviter, workspaceName, publicUrl }) => ({
  subject: `${inviter} invites you to ${workspaceName} on Innlet`,
  body: `${inviter} has added you to the team at ${workspaceName}. Sign in with this email address and we’ll send you a code.`,
  action: signInAt(publicUrl),
});

export const composeOwnershipLetter = ({ ownerName, workspaceName, publicUrl }) => ({
  subject: `You now own ${workspaceName} on Innlet`,
  body: `${ownerName} has handed ${workspaceName} over to you, and stays on the team as a manager.`,
  action: signInAt(publicUrl),
});

export const composeDeletionLetter = ({ ownerName, workspaceName }) => ({
  subject: `${workspaceName} has been deleted from Innlet`,
  body: `${ownerName} has deleted ${workspaceName}, with all its bookings, messages, tasks and files. Any other workspace of yours is unchanged: sign in again to open it.`,
});
