import escapeHtml from 'escape-html';
import { formatAmount, getDestinationName, getSupplyName } from '@/components/stock/labels';
import { currentLanguage, t } from '@/locales';
import { dotted } from '@/locales/format';
import { PRINT_STYLE } from './styles';

function remarksOn({ items, urgent }, { placeless }, apartmentNames) {
  const share = (item) => `${getDestinationName(apartmentNames, item.apartmentId)} ${item.quantity}`;
  const places = items.length > 1 ? items.map(share) : [!placeless && apartmentNames[items[0].apartmentId]];
  return dotted(urgent && t('Urgent'), ...places, ...new Set(items.map(({ note }) => note)));
}

/** The list as a message. */
export function listAsText({ title, sections, apartmentNames }) {
  const lineText = (section) => (line) => {
    const remarks = remarksOn(line, section, apartmentNames);
    return `☐ ${getSupplyName(line)}: ${formatAmount(line)}${remarks && ` (${remarks})`}`;
  };
  const sectionText = (section) => [section.title, ...section.lines.map(lineText(section))].join('\n');
  return [title, ...sections.map(sectionText)].join('\n\n');
}

/** The list as a page to print. */
export function listAsHtml({ title, sections, apartmentNames }) {
  const lineHtml = (section) => (line) => `
    <li>
      <p dir="auto">${escapeHtml(getSupplyName(line))}<small>${escapeHtml(remarksOn(line, section, apartmentNames))}</small></p>
      <b>${escapeHtml(formatAmount(line))}</b>
    </li>`;
  const sectionHtml = (section) =>
    `<h2>${escapeHtml(section.title)}</h2><ul>${section.lines.map(lineHtml(section)).join('')}</ul>`;
  return `<!doctype html>
    <html lang="${currentLanguage()}">
      <head><meta charset="utf-8"><title>${escapeHtml(title)}</title><style>${PRINT_STYLE}</style></head>
      <body><h1>${escapeHtml(title)}</h1>${sections.map(sectionHtml).join('')}</body>
    </html>`;
}
