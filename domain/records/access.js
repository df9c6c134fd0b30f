import * as z from 'zod';
import { defineText, INTERFACE_LANGUAGES } from '../locales/texts.js';
import { email, oneOf, requiredText, text, timeZone, wholeNumber } from './fields.js';

/** The error codes of a 403 for a person who is authenticated but has no active workspace. */
export const STANDINGS = ['pending', 'rejected', 'suspended'];

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

/** Parts of a session's `deviceName` that are stored in English, and translated when shown. */
export const DEVICE_NAMES = { browser: defineText('Browser'), unnamed: defineText('Unnamed device') };

/** The digits of a code however it was typed or pasted: "703 912", or a whole subject line. */
export const readCode = (typed) => typed.normalize('NFKC').replace(/\D/g, '');

// An unknown time zone is dropped, so that it cannot fail the sign-in.
const deviceZone = timeZone.optional().catch(undefined);

export const accessRequestSchema = z.object({
  name: requiredText(120, defineText('Enter your name.')),
  businessName: requiredText(120, defineText('Enter the name of your business.')),
  email,
  apartmentCount: wholeNumber(1, 10_000),
});

export const codeRequestSchema = z.object({ email });

export const loginSchema = z.object({
  email,
  code: text(200).overwrite(readCode).length(CODE_LENGTH, defineText('Enter the six digits from the email.')),
  deviceName: text(120).optional(),
  timeZone: deviceZone,
  language: oneOf(INTERFACE_LANGUAGES).optional(),
  cookie: z.boolean().optional(),
});
