export const ERROR_TITLES = {
  100: 'Invalid parameter',
  190: 'Invalid OAuth access token',
  130429: 'Rate limit hit',
  131000: 'Something went wrong',
  131008: 'Required parameter is missing',
  131009: 'Parameter value is not valid',
  131026: 'Message undeliverable',
  131047: 'Re-engagement message',
  131053: 'Media upload error',
  132000: 'Number of parameters does not match the expected number of params',
  132001: 'Template name does not exist in the translation',
  132005: 'Translated text too long',
  132015: 'Template is paused',
  132018: 'There is an issue with the parameters in your template',
};

const HTTP_STATUSES = { 190: 401, 131000: 500, 132001: 404 };

export const graphError = (code, fields) => ({
  status: HTTP_STATUSES[code] ?? 400,
  json: { error: { message: `(#${code}) ${ERROR_TITLES[code]}`, type: 'OAuthException', code, ...fields } },
});
