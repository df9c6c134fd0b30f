import * as z from 'zod';
import { defineText } from '../locales/texts.js';
import { ALERT_CHANNELS, LONGEST_ALERT_WAIT_MINUTES } from '../rules/alerts.js';
import { MAX_RETENTION_MONTHS } from '../rules/retention.js';
import { foldText } from '../rules/text.js';
import { defineRecord } from './define.js';
import {
  currency,
  flag,
  id,
  oneOf,
  requiredText,
  setOf,
  timeOfDay,
  timeZone,
  wholeNumber,
} from './fields.js';

export const workspaces = defineRecord({
  name: 'workspaces',
  fields: {
    name: requiredText(120, defineText('Give the workspace a name.')),
    timeZone,
    checkInTime: timeOfDay,
    checkOutTime: timeOfDay,
    currency,
    documentRetentionMonths: wholeNumber(1, MAX_RETENTION_MONTHS),
    automaticPaused: flag,
    onboardingCompleted: flag,
    checklistDismissed: flag,
    alertsOn: flag,
    alertAfterMinutes: wholeNumber(1, LONGEST_ALERT_WAIT_MINUTES),
    alertRecipients: z.record(
      id,
      setOf(oneOf(ALERT_CHANNELS), ALERT_CHANNELS.length).nullable(),
      defineText('Give each member’s channels under their id.'),
    ),
  },
  maps: ['alertRecipients'],
});

/** Validates the `name` that confirms the deletion of `workspace`, ignoring case, accents and spacing. */
export const createDeletionSchema = (workspace) =>
  z.object({
    name: z
      .string()
      .refine(
        (name) => foldText(name) === foldText(workspace.name),
        defineText('Type the workspace’s name to confirm.'),
      ),
  });
