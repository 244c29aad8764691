/** SVG drawings that stand in for photos. All brands, shops and numbers are fictional. */

const MONO = 'font-family="DejaVu Sans Mono, Menlo, Consolas, monospace"';
const SANS = 'font-family="Helvetica, Arial, DejaVu Sans, sans-serif" font-weight="bold"';

function drawScene(
  width: number,
  height: number,
  [edgeColor, centerColor]: string[],
  rotation: number,
  content: string,
): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="backdrop" x2="1" y2="0.4">
      <stop stop-color="${edgeColor}"/><stop offset="0.5" stop-color="${centerColor}"/>
      <stop offset="1" stop-color="${edgeColor}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#backdrop)"/>
    <g transform="rotate(${rotation} ${width / 2} ${height / 2})" fill="#1d1f21">${content}</g>
  </svg>`;
}

function drawText(
  x: number,
  y: number,
  size: number,
  text: string,
  anchor = 'start',
  font = MONO,
): string {
  return `<text x="${x}" y="${y}" font-size="${size}" text-anchor="${anchor}" ${font}>${text}</text>`;
}

function drawBarcode(x: number, y: number, width: number): string {
  return `<path d="M${x} ${y}h${width}" stroke="#1d1f21" stroke-width="100" stroke-dasharray="8 5 3 4 12 5 3 8 4 4 9 3 15 7"/>`;
}

export function drawLabel(brand: string, product: string, model: string, serial: string): string {
  return drawScene(
    1200,
    900,
    ['#7f878c', '#b3babd'],
    -2,
    [
      '<rect x="124" y="166" width="960" height="590" rx="28" opacity="0.2"/>',
      '<rect x="120" y="155" width="960" height="590" rx="28" fill="#f0f1f2"/>',
      drawText(180, 275, 68, brand.toUpperCase(), 'start', SANS),
      drawText(1020, 272, 32, product.toUpperCase(), 'end'),
      '<rect x="180" y="310" width="840" height="5"/>',
      drawText(180, 395, 46, `MODEL NO. ${model}`),
      drawText(180, 465, 46, `SERIAL NO. ${serial}`),
      drawText(180, 530, 32, '120V ~ 60Hz 9.6A  MFG 11/2024'),
      drawBarcode(180, 630, 620),
    ].join(''),
  );
}

interface ReceiptOptions {
  business: string;
  phone: string;
  /** As printed. */
  date: string;
  items: [description: string, cents: number][];
  backdrop?: string[];
  footer?: string;
}

export function drawReceipt({
  business,
  phone,
  date,
  items,
  backdrop = ['#8f6f50', '#a88562'],
  footer = 'KEEP FOR WARRANTY',
}: ReceiptOptions): string {
  const drawLine = (y: number, size: number, description: string, cents: number) =>
    drawText(160, y, size, description) + drawText(740, y, size, (cents / 100).toFixed(2), 'end');
  const drawRule = (y: number) =>
    `<path d="M160 ${y}h580" stroke="#666" stroke-width="3" stroke-dasharray="12 9"/>`;
  const totalCents = items.reduce((sum, [, cents]) => sum + cents, 0);

  return drawScene(
    900,
    1400,
    backdrop,
    -2,
    [
      `<path d="M110 70h680v1260${'l-20-20-20 20'.repeat(17)}Z" fill="#fdfcf8"/>`,
      drawText(450, 200, 52, business.toUpperCase(), 'middle'),
      drawText(450, 262, 30, `410 MILL ROAD  ${phone}`, 'middle'),
      drawText(160, 380, 34, date) + drawText(740, 380, 34, '14:07', 'end'),
      drawRule(425),
      ...items.map(([description, cents], index) =>
        drawLine(500 + index * 60, 34, description, cents),
      ),
      drawRule(750),
      drawLine(850, 48, 'TOTAL', totalCents),
      drawBarcode(240, 1020, 420),
      drawText(450, 1190, 30, footer, 'middle'),
    ].join(''),
  );
}

export function drawPaintLid(
  brand: string,
  colorName: string,
  colorCode: string,
  sheen: string,
  swatchColor: string,
): string {
  return drawScene(
    1200,
    900,
    ['#87927f', '#9aa493'],
    -4,
    [
      '<circle cx="600" cy="450" r="435" fill="#c9ccd0"/>',
      '<circle cx="600" cy="450" r="382" fill="#dfe1e3" stroke="#a7abb0" stroke-width="14"/>',
      '<rect x="335" y="265" width="530" height="345" rx="16" fill="#fff"/>',
      drawText(372, 330, 36, brand.toUpperCase(), 'start', SANS),
      drawText(372, 392, 34, `INTERIOR ${sheen.toUpperCase()}`),
      drawText(372, 488, 68, colorCode),
      drawText(372, 562, 44, colorName.toUpperCase()),
      `<circle cx="760" cy="690" r="52" fill="${swatchColor}"/>`,
    ].join(''),
  );
}
