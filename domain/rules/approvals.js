import { fillIn } from './placeholders.js';

/** A verdict belongs to the words, so a changed text has none, and a copy shares its original's. */
export const approvalOf = (approvals, template, language) =>
  approvals.find((approval) => approval.language === language && approval.body === template.bodies[language]);

export const isApproved = (approvals, template, language) =>
  approvalOf(approvals, template, language)?.status === 'approved';

/** The approval under which the guest would read exactly this message, if there is one. */
export const approvedFormOf = (message, { approvals, ...stay }) =>
  stay.booking &&
  approvals.find(
    ({ status, language, body }) =>
      status === 'approved' &&
      language === message.language &&
      fillIn(body, stay, language).text === message.body,
  );
