import { randomUUID } from 'node:crypto';
import moment from 'moment';
import { createTransport } from 'nodemailer';

const writer = createTransport({ streamTransport: true, buffer: true, newline: 'windows' });

function answering(original, body) {
  const when = moment.utc(original.at).locale('en').format('ddd, D MMM YYYY [at] HH:mm');
  const header = `On ${when}, ${original.fromName} <${original.from}> wrote:`;
  return {
    subject: original.subject.replace(/^(Re: )?/, 'Re: '),
    inReplyTo: original.id,
    references: [...new Set([...original.references, original.id])],
    text: `${body}\n\n${header}\n\n${original.body.replace(/^/gm, '> ')}\n`,
  };
}

/** What a guest's mail program sends: a reply above the quoted `original`, or with none a fresh mail. */
export async function guestLetter({ from, name = '', to, body, subject, files = [], id, at }, original) {
  const { message } = await writer.sendMail({
    from: { name, address: from },
    to,
    date: new Date(at),
    messageId: id && (id.includes('@') ? id : `<${id}@guest.example>`),
    ...(original ? answering(original, body) : { subject: 'Our stay', text: body }),
    ...(subject && { subject }),
    attachments: files.map(({ fileName, mimeType, bytes, cid }) => ({
      filename: fileName,
      contentType: mimeType,
      content: bytes,
      cid,
    })),
  });
  return message;
}

/** A delivery status notification about a sent mail. `action` is 'failed' or 'delivered'. */
export function deliveryReport(original, action) {
  const failed = action === 'failed';
  return `Return-Path: <>
From: Mail Delivery System <MAILER-DAEMON@mail.example>
To: ${original.from}
Subject: ${failed ? 'Undelivered Mail Returned to Sender' : 'Successful Mail Delivery Report'}
Message-ID: <${randomUUID()}@mail.example>
Auto-Submitted: auto-replied
Content-Type: multipart/report; report-type=delivery-status; boundary=report

--report
Content-Type: text/plain

Your message to ${original.to} was ${failed ? 'not delivered' : 'delivered'}.
--report
Content-Type: message/delivery-status

Reporting-MTA: dns; mail.example

Final-Recipient: rfc822; ${original.to}
Action: ${action}
Status: ${failed ? '5.1.1' : '2.0.0'}
Diagnostic-Code: smtp; ${failed ? '550 5.1.1 No such user here' : '250 OK'}

--report
Content-Type: text/rfc822-headers

${original.raw.split('\r\n\r\n')[0]}

--report--
`.replace(/\r?\n/g, '\r\n');
}
