import { templates } from '#domain/records/templates.js';
import { renderTemplate } from '#domain/rules/placeholders.js';
import { detailsIn } from '#domain/rules/stay-details.js';

/** A template's text for a stay, as a message's fields. */
export function renderWording(template, stay, preferredLanguage) {
  const { body, subject, language, empty } = renderTemplate(template, stay, preferredLanguage);
  return {
    body,
    subject,
    language,
    emptyPlaceholders: empty,
    carried: detailsIn(body, stay, language, empty),
  };
}

/** What a template's message says today, for one that goes again. A host's own words stay as they are. */
export async function refreshWording(tx, { templateId, edited, automatic, language }, thread) {
  const template = templateId && !edited && (await tx.find(templates, templateId));
  const wording = template && renderWording(template, thread, automatic ? undefined : language);
  return wording && wording.body.trim() ? wording : {};
}
