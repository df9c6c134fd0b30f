const PLAIN = /^\d+([.,]\d{1,2})?$/;
const GROUPED = /^\d{1,3}(?:([.,])\d{3})(?:\1\d{3})*(?:(?!\1)[.,]\d{1,2})?$/;
const ONE_SEPARATOR_BEFORE_THREE_DIGITS = /^\d{1,3}[.,]\d{3}$/;

/** Reads money as people write it ("€ 1.234,50", "1,234.50"). Gives `{ amount }` or `{ fault }`. */
export function readAmount(typed) {
  const digits = typed.replace(/[\s'’€$£¥]/g, '');
  if (ONE_SEPARATOR_BEFORE_THREE_DIGITS.test(digits)) return { fault: 'ambiguous' };
  const groupMark = GROUPED.exec(digits)?.[1];
  if (!groupMark && !PLAIN.test(digits)) return { fault: 'unreadable' };
  const ungrouped = groupMark ? digits.split(groupMark).join('') : digits;
  return { amount: Number(ungrouped.replace(',', '.')) };
}
