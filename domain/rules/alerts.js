import { isHost, rightsOf } from '../records/members.js';

export const ALERT_CHANNELS = ['email', 'sms'];

export const LONGEST_ALERT_WAIT_MINUTES = 12 * 60;

/** How a member is alerted. Until a host says otherwise, the owner is by email and nobody else is. */
export const alertChannelsOf = ({ alertRecipients }, member) =>
  alertRecipients[member.id] ?? (member.role === 'owner' ? ['email'] : []);

export const canBeAlerted = (member) => member.status === 'active' && rightsOf(member).messages;

/** An alert names the guest and the apartment, so it goes only to those who may open the conversation. */
export const mayHearOf = (member, { apartmentId }) =>
  canBeAlerted(member) && (isHost(member) || member.apartmentIds.includes(apartmentId));
