import { compile } from 'html-to-text';

const MAX_HTML_LENGTH = 1_000_000;
const MAX_TAGS = 20_000;
const EMBEDDED_FILE = /;base64,[\w+/=\s]+(?=["')])/g;
const EMOJI = /^\p{Extended_Pictographic}\S{0,10}$/u;

const ONE_LINE = { leadingLineBreaks: 1, trailingLineBreaks: 1 };

const each = (selectors, rule) => selectors.map((selector) => ({ selector, ...rule }));

const isInsideQuote = ({ parent }) =>
  Boolean(parent) && (parent.name === 'blockquote' || isInsideQuote(parent));

// Only the outermost quote marks its lines. Marking them again at each depth can take half a minute.
function quote(element, walk, builder) {
  const mark = (text) => text.trim().replace(/^/gm, '> ');
  builder.openBlock({ leadingLineBreaks: 2 });
  walk(element.children, builder);
  builder.closeBlock({ trailingLineBreaks: 2, blockTransform: isInsideQuote(element) ? undefined : mark });
}

const convert = compile({
  wordwrap: false,
  limits: { maxDepth: 300 },
  formatters: {
    quote,
    // Some webmail sends emoji as pictures.
    emoji: ({ attribs }, _walk, builder) => EMOJI.test(attribs.alt) && builder.addInline(attribs.alt),
  },
  selectors: [
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')'] } },
    { selector: 'blockquote', format: 'quote' },
    { selector: 'img', format: 'emoji' },
    ...each(['a[href^="mailto:"]', 'a[href^="tel:"]', 'a[href^="x-apple"]'], { format: 'inline' }),
    ...each(['title', 'style', 'script'], { format: 'skip' }),
    ...each(['h1', 'h2', 'h3', 'h4', 'h5', 'h6'], { options: { uppercase: false } }),
    ...each(['p.MsoNormal', 'td', 'th'], { format: 'block', options: ONE_LINE }),
    // An editor's "indent" button makes a blockquote with no border, around the guest's own words.
    ...each(['blockquote[style*="40px;border:none"]', 'blockquote[style*="40px; border: none"]'], {
      format: 'block',
    }),
  ],
});

/** HTML as plain text, with its quotes marked by ">" as in a plain mail. */
export const textOfHtml = (html) =>
  html
    ? convert(html.replace(EMBEDDED_FILE, '').slice(0, MAX_HTML_LENGTH).split('<', MAX_TAGS).join('<'))
    : '';
