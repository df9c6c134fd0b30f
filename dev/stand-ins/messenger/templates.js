import { digitsFor } from '../accounts.js';
import { graphError } from './errors.js';

const PARAMETER = /\{\{(\w+)\}\}/g;
const MAX_LENGTH = 1024;

const listParameterNames = (text) => [...new Set([...text.matchAll(PARAMETER)].map(([, name]) => name))];

export const findTemplate = (account, name, language) =>
  account.templates.find((template) => template.name === name && template.language.startsWith(language));

function getRefusal(account, { name, language }, { text, example }) {
  const refuse = (subcode, words) => graphError(100, { error_subcode: subcode, error_user_msg: words });
  const names = listParameterNames(text);
  const hasExample = (parameterName) =>
    example?.body_text_named_params?.some((given) => given.param_name === parameterName && given.example);

  if (!/^[a-z\d_]{1,512}$/.test(name)) return refuse(undefined, 'The template name is not valid.');
  if (!names.every(hasExample)) return refuse(undefined, 'Each variable needs an example.');
  if (findTemplate(account, name, language))
    return refuse(2388024, 'Content in this language already exists.');
  if (text.length > MAX_LENGTH) return refuse(2388040, 'Character limit exceeded.');
  if (/^\{\{|\}\}$/.test(text.trim()))
    return refuse(2388299, 'Leading or trailing variables are not allowed.');
  const isMostlyVariables = text.replace(PARAMETER, '').length < names.length * 5;
  return isMostlyVariables ? refuse(2388293, 'Too many variables for its length.') : null;
}

function getRejectionReason(account, template) {
  if (listParameterNames(template.text).some((name) => /code|wifi|password/.test(name)))
    return 'INCORRECT_CATEGORY';
  const isCopy = account.templates.some(
    (other) => other !== template && other.language === template.language && other.text === template.text,
  );
  return isCopy || /\}\}\s*\{\{/.test(template.text) ? 'INVALID_FORMAT' : undefined;
}

export function takeTemplate(account, request) {
  const { name, language, category, components } = request;
  const body = components.find(({ type }) => type.toUpperCase() === 'BODY');
  const refusal = getRefusal(account, request, body);
  if (refusal) return refusal;

  const id = digitsFor(15, account.name, name, language);
  const template = { id, name, language, text: body.text, status: 'PENDING' };
  account.templates.push(template);
  const reason = getRejectionReason(account, template);
  return {
    json: { id, status: 'PENDING', category },
    afterwards: () =>
      account.holdVerdicts || account.judge(name, language, reason ? 'REJECTED' : 'APPROVED', reason),
  };
}

export function listTemplates({ templates }, url) {
  const start = Number(url.searchParams.get('after'));
  const end = start + Number(url.searchParams.get('limit') ?? 25);
  const data = templates.slice(start, end).map(({ id, name, language, status, reason = 'NONE' }) => ({
    id,
    name,
    language,
    status,
    rejected_reason: reason,
  }));
  url.searchParams.set('after', end);
  const cursors = { before: String(start), after: String(end) };
  return { json: { data, paging: { cursors, next: end < templates.length ? url.href : undefined } } };
}

/** The text that the guest reads, as `{ body }`, or the `{ code }` that it is refused with. */
export function textForGuest(account, { name, language, components = [] }) {
  const template = findTemplate(account, name, language.code);
  if (template?.status === 'PAUSED') return { code: 132015 };
  if (template?.status !== 'APPROVED' || template.language !== language.code) return { code: 132001 };

  const parameters = components.find(({ type }) => type === 'body')?.parameters ?? [];
  const values = new Map(parameters.map(({ parameter_name, text }) => [parameter_name, text]));
  const names = listParameterNames(template.text);
  if (parameters.length !== names.length) return { code: 132000 };
  if (!names.every((parameterName) => values.has(parameterName))) return { code: 100 };
  if (parameters.some(({ text }) => !text)) return { code: 131008 };
  if (parameters.some(({ text }) => /[\n\t]| {5}/.test(text))) return { code: 132018 };

  const body = template.text.replace(PARAMETER, (_, parameterName) => values.get(parameterName));
  return body.length > MAX_LENGTH ? { code: 132005 } : { body };
}
