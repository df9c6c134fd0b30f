import escapeHtml from 'escape-html';

const RTL_LANGUAGES = ['ar', 'dv', 'fa', 'he', 'ks', 'ps', 'sd', 'ug', 'ur', 'yi'];
const RTL_LETTER = /[\p{Script=Arabic}\p{Script=Hebrew}\p{Script=Thaana}]/u;
const LINK = /(https?:\/\/[^\s<>"\p{Cf}\u3000-\u303f\uff00-\uffef]*[\p{L}\d/=#_-])/u;
const LEFT_TO_RIGHT_RUN = /([+#*]?[\p{Script=Latin}\d](?:[\p{Script=Latin} -'*-~]*[\p{Script=Latin}\d#*])?)/u;

const FONT = `font-family:Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif`;
const INK = '#0B0F19';
const EMERALD = '#10B981';

/** A host may type English to a guest whose language is Arabic, so the script of `text` also counts. */
function getTextDirection(text, language) {
  const letters = text.match(/\p{L}/gu) ?? [];
  const share = letters.filter((letter) => RTL_LETTER.test(letter)).length / letters.length;
  return share > (RTL_LANGUAGES.includes(language) ? 0 : 0.5) ? 'rtl' : 'ltr';
}

const renderMatches = (text, pattern, renderMatch, renderRest) =>
  text
    .split(pattern)
    .map((piece, index) => (index % 2 ? renderMatch(escapeHtml(piece)) : renderRest(piece)))
    .join('');

// Left alone in right-to-left text, "4821#" shows as "#4821" and a phone number's groups swap places.
const isolateLeftToRightRuns = (text) =>
  renderMatches(text, LEFT_TO_RIGHT_RUN, (run) => `<span dir="ltr">${run}</span>`, escapeHtml);

function renderParagraphs(body, dir) {
  const renderLink = (url) => `<a href="${url}" dir="ltr" style="color:#047857">${url}</a>`;
  const renderLine = (line) =>
    renderMatches(line, LINK, renderLink, dir === 'rtl' ? isolateLeftToRightRuns : escapeHtml);
  return body
    .trim()
    .split(/(?:\r?\n){2,}/)
    .map((text) => `<p style="margin:0 0 16px">${text.split(/\r?\n/).map(renderLine).join('<br>')}</p>`);
}

// Webmail drops the <html> element, so language and direction are repeated inside it.
function renderDocument({ subject, language, dir }, content) {
  const attributes = `${language ? `lang="${escapeHtml(language)}" ` : ''}dir="${dir}"`;
  return `<!doctype html>
<html ${attributes}>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escapeHtml(subject ?? '')}</title>
</head>
<body style="margin:0">
<div ${attributes} style="${FONT};font-size:16px;line-height:1.55;overflow-wrap:anywhere">
${content}
</div>
</body>
</html>`;
}

/** A host's email to a guest, without Innlet's branding. */
export function renderGuestHtml({ subject, body, language }) {
  const dir = getTextDirection(body, language);
  return renderDocument(
    { subject, language, dir },
    `<div style="max-width:600px;padding:16px">${renderParagraphs(body, dir).join('')}</div>`,
  );
}

const renderCode = (code) => `<p dir="ltr" style="margin:8px 0 16px;padding:18px 0;border-radius:12px;
background:#ECFDF5;color:#064E3B;font-size:34px;font-weight:700;letter-spacing:8px;text-align:center">${escapeHtml(code)}</p>`;

const renderButton = ({ label, url }) => `<p style="margin:24px 0 16px"><a href="${escapeHtml(url)}"
style="display:inline-block;padding:13px 26px;border-radius:12px;background:${EMERALD};color:${INK};
font-weight:700;text-decoration:none">${escapeHtml(label)}</a></p>`;

export function renderBrandedHtml({ subject, body, language = 'en', highlight, action }) {
  const dir = getTextDirection(body, language);
  const [opening, ...laterParagraphs] = renderParagraphs(body, dir);
  // A paragraph that equals `subject` is for the plain-text part, which has no heading.
  const [subjectParagraph] = renderParagraphs(subject, dir);
  const rest = laterParagraphs.filter((paragraph) => paragraph !== subjectParagraph);
  // A `subject` that contains `highlight` would only repeat it.
  const heading =
    highlight && subject.includes(highlight)
      ? ''
      : `<h1 style="margin:0 0 14px;font-size:21px;line-height:1.3;color:${INK}">${escapeHtml(subject)}</h1>`;
  return renderDocument(
    { subject, language, dir },
    `<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background:#F3F4F6">
<tr><td align="center" style="padding:32px 16px">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px;${FONT}">
<tr><td style="padding:20px 28px;border-radius:16px 16px 0 0;border-bottom:3px solid ${EMERALD};
background:${INK};color:#F9FAFB;font-size:22px;font-weight:800;letter-spacing:-0.4px">Innlet</td></tr>
<tr><td style="padding:28px 28px 14px;border-radius:0 0 16px 16px;background:#FFFFFF;color:#374151">
${heading}
${opening}
${highlight ? renderCode(highlight) : ''}
${rest.join('')}
${action ? renderButton(action) : ''}
</td></tr>
</table>
</td></tr>
</table>`,
  );
}
