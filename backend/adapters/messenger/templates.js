import { defineText } from '#domain/locales/texts.js';
import { listOf } from '../http-client.js';
import { accepted, plain, refused } from '../outcomes.js';
import { failureOf } from './errors.js';
import { isoLanguages, messengerLanguage } from './languages.js';

const MAX_PAGES = 60;
const ALREADY_SUBMITTED = 2388024;

// FLAGGED and LOCKED are left out: neither changes whether a template can be sent.
const STATUSES = {
  APPROVED: 'approved',
  REINSTATED: 'approved',
  PENDING: 'pending',
  IN_APPEAL: 'pending',
  PAUSED: 'paused',
  ARCHIVED: 'paused',
  REJECTED: 'rejected',
  DISABLED: 'rejected',
  LIMIT_EXCEEDED: 'rejected',
  PENDING_DELETION: 'rejected',
  DELETED: 'rejected',
};

const REVIEW_REASONS = {
  INCORRECT_CATEGORY: defineText(
    'WhatsApp does not see this as a booking update. Door codes and passwords often cause it.',
  ),
  INVALID_FORMAT: defineText(
    'WhatsApp did not accept the layout. Put words between placeholders, and repeat no template.',
  ),
  TAG_CONTENT_MISMATCH: defineText('WhatsApp says that the text does not match its language or purpose.'),
  PROMOTIONAL: defineText('WhatsApp sees this as advertising.'),
  ABUSIVE_CONTENT: defineText(
    'WhatsApp says that this breaks its rules. Asking for identity documents can cause it.',
  ),
  SCAM: defineText('WhatsApp took this for a scam.'),
};

const SUBMISSION_FAULTS = {
  2388040: defineText('The text is too long. WhatsApp takes up to 1,024 characters.'),
  2388072: defineText('WhatsApp did not accept the layout of the text.'),
  2388293: defineText('There are too many placeholders for so little text. Add some words.'),
  2388299: defineText('The text can’t start or end with a placeholder. Add a word before or after it.'),
};

export function verdictEvents({ name, language, status: theirStatus, reason }) {
  const status = STATUSES[theirStatus];
  if (!status || !name) return [];
  const detail = {
    rejected: REVIEW_REASONS[reason] ?? defineText('WhatsApp does not allow this template.'),
    paused: defineText('WhatsApp has paused this template.'),
  }[status];
  return isoLanguages(language).map((code) => ({ kind: 'verdict', name, language: code, status, detail }));
}

// The messenger refuses a value that is empty or holds a line break, a tab or a row of spaces.
const asParameter = (value) =>
  String(value ?? '')
    .trim()
    .split(/\s*\n\s*/)
    .join(' · ')
    .replace(/\s{4,}|[\t\r]/g, ' ') || '-';

export function templateContent({ name, language, parameters = {} }) {
  const values = Object.entries(parameters).map(([parameter, value]) => ({
    type: 'text',
    parameter_name: parameter,
    text: asParameter(value),
  }));
  return {
    name,
    language: { code: messengerLanguage(language) ?? language },
    components: values.length ? [{ type: 'body', parameters: values }] : undefined,
  };
}

function bodyComponent(text, examples) {
  const names = new Set(text.match(/(?<=\{\{)\w+(?=\}\})/g));
  const named = [...names].map((name) => ({ param_name: name, example: asParameter(examples[name]) }));
  return { type: 'BODY', text, example: named.length ? { body_text_named_params: named } : undefined };
}

function submissionFailure(answer) {
  const failure = failureOf(answer);
  const error = answer.json?.error;
  const general =
    failure.outcome === 'refused'
      ? defineText('WhatsApp refused this template. Check its text and your WhatsApp connection.')
      : defineText('WhatsApp is not answering. Try again in a few minutes.');
  return { ...failure, detail: SUBMISSION_FAULTS[error?.error_subcode] ?? error?.error_user_msg ?? general };
}

export function createTemplates(call) {
  const pathOf = (credentials) => `${credentials.businessAccountId}/message_templates`;

  async function listTemplates(credentials) {
    const query = new URLSearchParams({ fields: 'name,language,status,rejected_reason', limit: 100 });
    const verdicts = [];
    for (let page = 0; page < MAX_PAGES; page += 1) {
      const { ok, json } = await call(credentials, `${pathOf(credentials)}?${query}`);
      if (!ok || !Array.isArray(json?.data)) return null;
      verdicts.push(
        ...listOf(json.data).flatMap((row) => verdictEvents({ ...row, reason: row.rejected_reason })),
      );
      if (!json.paging?.next) break;
      query.set('after', json.paging.cursors?.after);
    }
    return plain(verdicts);
  }

  async function submitTemplate(credentials, { name, language, text, examples = {} }) {
    if (!messengerLanguage(language)) {
      return refused('content_refused', defineText('WhatsApp has no templates in this language.'));
    }
    const answer = await call(credentials, pathOf(credentials), {
      name,
      language: messengerLanguage(language),
      category: 'UTILITY',
      parameter_format: 'named',
      components: [bodyComponent(text, examples)],
    });
    if (answer.ok && answer.json?.id) return accepted({ status: STATUSES[answer.json.status] ?? 'pending' });

    // A submission whose answer was lost can be repeated.
    if (answer.json?.error?.error_subcode === ALREADY_SUBMITTED) {
      const verdicts = await listTemplates(credentials);
      const earlier = verdicts?.find((verdict) => verdict.name === name && verdict.language === language);
      if (earlier) return accepted({ status: earlier.status, detail: earlier.detail });
    }
    return submissionFailure(answer);
  }

  return { listTemplates, submitTemplate };
}
