/** What mail programs write above the history. They are known by shape first, so most languages need no list. */

const MAX_HEADER_LENGTH = 400;
const WRAP_WIDTH = 70;
const MAX_WRAPPED_LINES = 3;
const MAX_BLOCK_LINES = 12;

const anyOf = (words) => `(?:${words.trim().replace(/\s*,\s*/g, '|')})`;
const labelled = (words) => new RegExp(`^\\*?${anyOf(words)}\\s?\\*?\\s?[:：]`, 'iu');

const ADDRESS = /[<[(]\s*[^\s<>@]+@[^\s<>@]+\s*[<>\])]/;
const DATE = /(?<!\d)(?:20|25|14)\d\d(?!\d)|[٠-٩۰-۹]{4}|\d{1,2}[./-]\d{1,2}[./-]\d\d/;
const TIME = /\p{Nd}(?:[:.]| ?h ?)\p{Nd}{2}(?![./-]?\d{4})/u;
const ATTRIBUTION_END = /(?:[:：]|> wrote)[\s-]*$/;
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
const SENT = labelled(`sent, enviado(?: el)?, enviada(?: em)?, gesendet, envoyé, inviato, verzonden, wysłano,
  wysłane, odesláno, skickat, sendt, lähetetty, отправлено, надіслано, 发送时间, 送信日時, 보낸 날짜, تم الإرسال, נשלח`);
const DATED = labelled('date, fecha, datum, data, dato, дата, 日期, 日付, التاريخ');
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

const endsLikeAttribution = (text) => text.length <= MAX_HEADER_LENGTH && ATTRIBUTION_END.test(text);

/** How many of a date, an address and "wrote" stand in a line that ends as such headers do. */
function attributionSigns(text) {
  if (!endsLikeAttribution(text)) return 0;
  return [hasTimestamp(text), ADDRESS.test(text), WROTE.test(text)].filter(Boolean).length;
}

const isDated = (text) => OPENS_WITH_DATE.test(text) && DATE.test(text);

function isAttribution(text) {
  const signs = attributionSigns(text);
  const isNameOnly = /^(?:["<(]?\p{Lu}\S* ){1,5}\S+(?: \S+)? ?[:：]$/u.test(text) && !/^(?:I|We) /.test(text);
  return signs > 1 || (signs === 1 && (isDated(text) || isNameOnly));
}

/** Whether `first` is the start of a header that was wrapped, and not the guest's last line. */
function wrapsInto(first, rest) {
  const whole = `${first} ${rest}`;
  const couldOpen = (OPENS_WITH_DATE.test(first) && /\p{Nd}/u.test(first)) || ADDRESS.test(first);
  if (!couldOpen || /[!?。]$/.test(first) || attributionSigns(whole) < 2) return false;
  const restStandsAlone = isAttribution(rest) && !/^\S*[<>@]/.test(rest);
  return !restStandsAlone || (whole.length > WRAP_WIDTH && hasTimestamp(whole) && !hasTimestamp(rest));
}

/** Where "On 4 May, Casa Azul wrote:" starts, if such a line, wrapped or not, ends at `end`. Else -1. */
export function attributionStart(lines, end) {
  if (!endsLikeAttribution(lines[end] ?? '')) return -1;
  if (isDated(lines[end]) && isAttribution(lines[end])) return end;
  for (let start = Math.max(0, end + 1 - MAX_WRAPPED_LINES); start < end; start += 1) {
    const rest = lines.slice(start + 1, end + 1);
    if (rest.every(Boolean) && wrapsInto(lines[start], rest.join(' '))) return start;
  }
  return isAttribution(lines[end]) ? end : -1;
}

/** With no ">" after it, only a program's own wording will do: all that follows it will be folded. */
export const isCertainAttribution = (text) =>
  attributionSigns(text) === 3 || (attributionSigns(text) === 2 && isDated(text) && /@/.test(text));

/** Outlook's From, Sent, To, Subject. A guest's "From: Oslo, Date: 4 May" has no subject and no address. */
function opensHeaderBlock(block) {
  const labels = [FROM, SENT, DATED, SUBJECT].map((label) => block.filter((line) => label.test(line)));
  const opening = labels.find(([line]) => line && line === block[0]);
  // A label that comes twice means that the first line is the guest's own, and the real block starts later.
  if (opening?.length !== 1 || !/^.{1,20}[:：]|@/.test(block[1] ?? '')) return false;

  const [[from], [sent], [dated], [subject]] = labels;
  if (!from) return false;
  if (subject) return Boolean(sent) || block.some((line) => line.includes('@'));
  return from.includes('@') ? Boolean(sent ?? dated) : hasTimestamp(sent ?? '');
}

/** The lines up to the next blank one, or every other line where a program has double-spaced them. */
function blockAt(lines, start) {
  const near = lines.slice(start, start + MAX_BLOCK_LINES);
  const isDoubleSpaced = FROM.test(near[0]) && !near[1] && !near[3];
  const block = [...near.filter((_, index) => !isDoubleSpaced || index % 2 === 0), ''];
  return block.slice(0, block.indexOf(''));
}

/** Whether a history that has no ">" marks starts at this line. */
export function opensOriginal(lines, index) {
  const line = lines[index];
  if (!line || line.length > MAX_HEADER_LENGTH) return false;
  if (ORIGINAL_MESSAGE.test(line)) return true;
  if (/^-{2,}.*-{2,}$/.test(line) && WROTE.test(line)) return true;
  const belowRule = lines[index + 1] ? index + 1 : index + 2;
  return opensHeaderBlock(blockAt(lines, RULE.test(line) ? belowRule : index));
}
