/** What mail programs write above the history. They are known by shape first, so most languages need no list. */

const MAX_HEADER_LENGTH = 400;
const MAX_WRAPPED_LINES = 3;
const MAX_BLOCK_LINES = 12;

const anyOf = (words) => `(?:${words.trim().replace(/\s*,\s*/g, '|')})`;
const labelled = (words) => new RegExp(`^\\*?${anyOf(words)}\\s?\\*?\\s?[:：]`, 'iu');

const ADDRESS = /[<[(]\s*[^\s<>@]+@[^\s<>@]+\s*[<>\])]/;
const DATE = /(?<!\d)(?:20|25|14)\d\d(?!\d)|[٠-٩۰-۹]{4}|\d{1,2}[./-]\d{1,2}[./-]\d\d/;
const TIME = /\p{Nd}(?:[:.]| ?h ?)\p{Nd}{2}(?![./-]?\d{4})/u;
const ENDS_IN_COLON = /[:：][\s-]*$/;
const WROTE = new RegExp(
  anyOf(`wrote, writes, escribió, escriure, écrit, schrieb, scritto, escreveu, schreef, geschreven, napisa[łol],
    pisze, napsal, napísal, skrev, kirjoitti, írta, scris, yazdı, rašė, rakstīja, kirjutas, έγραψε, писал, пише,
    menulis, đã viết, เขียนว่า, 写道, 寫道, 書きました, のメール, 작성, كتب, نوشت, כתב`),
  'iu',
);
const OPENS_WITH_DATE = new RegExp(
  `^(?:${anyOf(`on, el, le, am, il, em, no dia, op, den, dne, dňa, w dniu, på, pe, στις, vào, pada, في, در, בתאריך`)}\\s|[在於]|\\p{L}{2,4}\\.?,? \\d|\\d)`,
  'iu',
);

const FROM = labelled(`from, de, von, da, van, od, från, fra, lähettäjä, feladó, de la, kimden, gönderen, от,
  от кого, від, από, dari, từ, จาก, 发件人, 寄件者, 寄件人, 差出人, 送信者, 보낸 ?사람, من, از, מאת`);
const SENT = labelled(`sent, date, enviado(?: el)?, enviada(?: em)?, fecha, gesendet, datum, envoyé, inviato,
  data, verzonden, wysłano, wysłane, odesláno, skickat, sendt, lähetetty, отправлено, дата, надіслано, 发送时间,
  日期, 送信日時, 日付, 보낸 날짜, تم الإرسال, التاريخ, נשלח`);
const SUBJECT =
  labelled(`subject, asunto, assumpte, betreff, objet, sujet, oggetto, assunto, onderwerp, temat,
  předmět, predmet, ämne, emne, aihe, tárgy, subiect, konu, тема, θέμα, subjek, chủ đề, เรื่อง, 主\\s?题, 主旨, 件名,
  제목, الموضوع, موضوع, נושא`);

const ORIGINAL_MESSAGE = new RegExp(
  `^[-_=]{2,} ?${anyOf(`original (?:message|e-?mail), mensaje original, ursprüngliche nachricht,
    original-?nachricht, message d['’]origine, message original, messaggio originale, mensagem original,
    oorspronkelijk bericht, oryginalna wiadomość, wiadomość oryginalna, исходное сообщение, 原始邮件, 原始郵件,
    回复的原邮件, 元のメッセージ, 원본 메시지, الرسالة الأصلية`)} ?[-_=]{2,}$`,
  'iu',
);
const RULE = /^[-_=]{3,}(?:[^-_=]{0,40}[-_=]{3,})?$/;

const hasTimestamp = (text) => DATE.test(text) && TIME.test(text);

/** How many of a date, an address and "wrote" stand in a line that ends in a colon. */
function attributionSigns(text) {
  if (text.length > MAX_HEADER_LENGTH || !ENDS_IN_COLON.test(text)) return 0;
  return [hasTimestamp(text), ADDRESS.test(text), WROTE.test(text)].filter(Boolean).length;
}

const isDated = (text) => OPENS_WITH_DATE.test(text) && DATE.test(text);

function isAttribution(text) {
  const signs = attributionSigns(text);
  const isNameOnly = /^(?:["<(]?\p{Lu}\S* ){1,5}\S+(?: \S+)? ?[:：]$/u.test(text) && !/^(?:I|We) /.test(text);
  return signs > 1 || (signs === 1 && (isDated(text) || isNameOnly));
}

/** Where "On 4 May, Casa Azul wrote:" starts, if such a line, wrapped or not, ends at `end`. Else -1. */
export function attributionStart(lines, end) {
  if (!(lines[end]?.length <= MAX_HEADER_LENGTH) || !ENDS_IN_COLON.test(lines[end])) return -1;
  if (isDated(lines[end]) && isAttribution(lines[end])) return end;
  for (let start = end - 1; start > end - MAX_WRAPPED_LINES && lines[start]; start -= 1) {
    const first = lines[start];
    const couldOpen =
      (isDated(first) || (ADDRESS.test(first) && WROTE.test(first))) && !/[!?。]$/.test(first);
    const rest = lines.slice(start + 1, end + 1).join(' ');
    const whole = `${first} ${rest}`;
    if (couldOpen && !hasTimestamp(rest) && hasTimestamp(whole) && attributionSigns(whole) > 1) return start;
  }
  return isAttribution(lines[end]) ? end : -1;
}

/** With no ">" after it, only a program's own wording will do: all that follows it will be folded. */
export const isCertainAttribution = (text) =>
  attributionSigns(text) === 3 || (attributionSigns(text) === 2 && isDated(text) && /@/.test(text));

/** Outlook's From, Sent, To, Subject. A guest's "From: Oslo, Date: 4 May" has no subject and no address. */
function opensHeaderBlock(block) {
  const isHeaderLine = (line) => [FROM, SENT, SUBJECT].some((label) => label.test(line));
  if (!isHeaderLine(block[0] ?? '')) return false;
  const [from, sent, subject] = [FROM, SENT, SUBJECT].map((label) =>
    block.filter((line) => label.test(line)),
  );
  // A label that comes twice means that the first line is the guest's own, and the real block starts later.
  const isRepeated = [from, sent, subject].some((found) => found[0] === block[0] && found.length > 1);
  const isLabelled = (line = '') => /^.{1,20}[:：]|@/.test(line);
  if (!from.length || isRepeated || !isLabelled(block[1])) return false;
  return subject.length
    ? block.some((line) => DATE.test(line) || /@/.test(line))
    : sent.length > 0 && /@/.test(from[0]);
}

/** Whether a history that has no ">" marks starts at this line. */
export function opensOriginal(lines, index) {
  const line = lines[index];
  if (!line || line.length > MAX_HEADER_LENGTH) return false;
  if (ORIGINAL_MESSAGE.test(line)) return true;
  if (/^-{2,}.*-{2,}$/.test(line) && WROTE.test(line)) return true;
  const start = RULE.test(line) ? index + 1 : index;
  return opensHeaderBlock(
    lines
      .slice(start, start + MAX_BLOCK_LINES)
      .filter(Boolean)
      .slice(0, 5),
  );
}
