import escapeHtml from 'escape-html';
import { formatAmount, getDestinationName, getSupplyName } from '@/components/stock/labels';
import { currentLanguage, t } from '@/locales';
import { dotted } from '@/locales/format';
import { PRINT_STYLE } from './styles';

function formatRemarks({ items, urgent }, { omitsApartment }, apartmentNames) {
  const formatShare = (item) => `${getDestinationName(apartmentNames, item.apartmentId)} ${item.quantity}`;
  const destinations =
    items.length > 1 ? items.map(formatShare) : [!omitsApartment && apartmentNames[items[0].apartmentId]];
  return dotted(urgent && t('Urgent'), ...destinations, ...new Set(items.map(({ note }) => note)));
}

/** The list as a message. */
export function formatListText({ title, sections, apartmentNames }) {
  const formatLine = (section) => (line) => {
    const remarks = formatRemarks(line, section, apartmentNames);
    return `☐ ${getSupplyName(line)}: ${formatAmount(line)}${remarks && ` (${remarks})`}`;
  };
  const formatSection = (section) => [section.title, ...section.lines.map(formatLine(section))].join('\n');
  return [title, ...sections.map(formatSection)].join('\n\n');
}

/** The list as a page to print. */
export function renderListHtml({ title, sections, apartmentNames }) {
  const renderLine = (section) => (line) => `
    <li>
      <p dir="auto">${escapeHtml(getSupplyName(line))}<small>${escapeHtml(formatRemarks(line, section, apartmentNames))}</small></p>
      <b>${escapeHtml(formatAmount(line))}</b>
    </li>`;
  const renderSection = (section) =>
    `<h2>${escapeHtml(section.title)}</h2><ul>${section.lines.map(renderLine(section)).join('')}</ul>`;
  return `<!doctype html>
    <html lang="${currentLanguage()}">
      <head><meta charset="utf-8"><title>${escapeHtml(title)}</title><style>${PRINT_STYLE}</style></head>
      <body><h1>${escapeHtml(title)}</h1>${sections.map(renderSection).join('')}</body>
    </html>`;
}
