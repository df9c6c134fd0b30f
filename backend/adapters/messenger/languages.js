const SAME_CODE =
  `af ar az bg bn ca cs da de el en es et fa fi fr ga gu ha he hi hr hu id it ja ka kk kn ko lo lt
  lv mk ml mr ms nb nl pa pl ro ru sk sl sq sr sv sw ta te th tr uk ur uz vi zu`.split(/\s+/);

const MESSENGER_CODES = new Map([
  ...SAME_CODE.map((code) => [code, code]),
  ...['be_BY', 'ky_KG', 'ps_AF', 'pt_PT', 'rw_RW', 'si_LK', 'zh_CN'].map((code) => [code.slice(0, 2), code]),
  ['no', 'nb'],
  ['tl', 'fil'],
]);

const withoutRegion = (code) => String(code).split(/[-_]/)[0];

/** The messenger's code for an ISO 639-1 language, if it offers that language. */
export const messengerLanguage = (language) => MESSENGER_CODES.get(language);

/** The ISO 639-1 languages that a messenger's code stands for. Norwegian has two. */
export const isoLanguages = (code) =>
  [...MESSENGER_CODES]
    .filter(([, theirs]) => withoutRegion(theirs) === withoutRegion(code))
    .map(([language]) => language);
