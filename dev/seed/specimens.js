import sharp from 'sharp';

const drawField = (label, value, x, y) => `
  <text x="${x}" y="${y}" font-size="22" fill="#5b6b7a">${label}</text>
  <text x="${x}" y="${y + 42}" font-size="36" font-weight="bold" fill="#1d2b3a">${value}</text>`;

const drawSecurityLine = (_, index) =>
  `<path d="M100 ${250 + index * 30} q150 -46 300 0 t300 0 t300 0 t300 0" fill="none" stroke="#cfdbd8" stroke-width="2"/>`;

/** A JPEG of a fictional identity document that is marked as a specimen. */
export function drawIdentitySpecimen({ title, holderName, color }) {
  const [givenName, ...surnames] = holderName.toUpperCase().split(' ');
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="1400" height="1000" font-family="sans-serif">
      <rect width="1400" height="1000" fill="#b98d62"/>
      <rect x="110" y="114" width="1200" height="800" rx="36" fill="#000" opacity="0.2"/>
      <rect x="100" y="100" width="1200" height="800" rx="36" fill="#eef3ee"/>
      ${Array.from({ length: 17 }, drawSecurityLine).join('')}
      <path d="M100 210 V136 a36 36 0 0 1 36 -36 H1264 a36 36 0 0 1 36 36 V210 Z" fill="${color}"/>
      <text x="150" y="172" font-size="44" font-weight="bold" letter-spacing="6" fill="#fff">${title}</text>
      <text x="1250" y="168" font-size="28" text-anchor="end" fill="#fff">REPUBLIC OF EXAMPLE</text>
      <rect x="150" y="270" width="320" height="420" rx="14" fill="#c6d4df"/>
      <circle cx="310" cy="435" r="82" fill="#7f94a6"/>
      <path d="M175 690 a135 150 0 0 1 270 0 Z" fill="#7f94a6"/>
      ${drawField('Surname', surnames.join(' '), 530, 300)}
      ${drawField('Given name', givenName, 530, 410)}
      ${drawField('Number', 'X0000000', 530, 520)}
      ${drawField('Date of birth', '01 JAN 1990', 900, 520)}
      <text x="530" y="680" font-size="92" font-weight="bold" letter-spacing="14" fill="#d9534f" opacity="0.7">SPECIMEN</text>
      <text x="150" y="830" font-size="44" font-family="monospace" fill="#1d2b3a">X0000000${'&lt;'.repeat(8)}SPECIMEN${'&lt;'.repeat(17)}</text>
    </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}

/** An A4 PDF. Each of `pages` is `[heading, ...lines]` in Latin-1, without parentheses or backslashes. */
export function createTextPdf(pages) {
  const getPageObjectNumber = (pageIndex) => 4 + 2 * pageIndex;
  const pageReferences = pages.map((_, index) => `${getPageObjectNumber(index)} 0 R`);
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    `<</Type/Pages/Count ${pages.length}/Kids[${pageReferences.join(' ')}]>>`,
    '<</Type/Font/Subtype/Type1/BaseFont/Helvetica/Encoding/WinAnsiEncoding>>',
    ...pages.flatMap(([heading, ...lines], index) => {
      const content = [
        '0.02 0.37 0.27 rg 0 742 595 100 re f',
        `BT 1 g /F1 26 Tf 60 780 Td (${heading}) Tj`,
        `0.12 g /F1 14 Tf 28 TL 0 -70 Td ${lines.map((line) => `(${line}) '`).join(' ')} ET`,
      ].join('\n');
      return [
        `<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Resources<</Font<</F1 3 0 R>>>>/Contents ${getPageObjectNumber(index) + 1} 0 R>>`,
        `<</Length ${content.length}>>\nstream\n${content}\nendstream`,
      ];
    }),
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<</Size ${objects.length + 1}/Root 1 0 R>>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + crossReferences + trailer, 'latin1');
}
