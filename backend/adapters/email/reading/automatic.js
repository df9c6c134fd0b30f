// Mail programs put a colon after these. A guest's own "Out of office until 6, can we come late?" has none.
const SUBJECT_PREFIXES = [
  'auto(matic|mated)?[ -]?(reply|response)',
  'out of (the )?office( auto ?reply| reply)?',
  'automatische antwort|abwesenheitsnotiz',
  'réponse automatique',
  'respuesta automática|resposta automática',
  'risposta automatica',
  'automatisch antwoord',
  'odpowiedź automatyczna|automatyczna odpowiedź',
  'automatická odpověď|automatikus válasz|răspuns automat',
  'autosvar|automatiskt? svar|automaattinen vastaus',
  'автоматический ответ|автоответ|автоматична відповідь',
  'αυτόματη απάντηση|otomatik yanıt',
  '自動応答|自動返信|自动答复|自动回复|自動回覆|자동 회신',
  'رد تلقائي|الرد التلقائي|תשובה אוטומטית',
];
const AUTOMATIC_SUBJECT = new RegExp(
  `^[\\[【\\p{Cf}]*(${SUBJECT_PREFIXES.join('|')})\\s*([:：\\]】]|$)`,
  'iu',
);

export const isAutomatic = (header, subject) =>
  !/^no\b/i.test(header('auto-submitted') || 'no') ||
  Boolean(header('x-autoreply') || header('x-autorespond')) ||
  /\ball\b/i.test(header('x-auto-response-suppress')) ||
  /^(auto_reply|bulk|junk|list)/i.test(header('precedence')) ||
  header('return-path') === '<>' ||
  AUTOMATIC_SUBJECT.test(subject);
