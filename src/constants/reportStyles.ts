import { PALETTES } from './colors';

const { text, textSubtle, accent, background, border, divider, fresh, fading, wornOff } =
  PALETTES.light;

/** The PDF's style sheet. It uses system fonts, because iOS prints without loading local files. */
export const REPORT_CSS = `
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { color: ${text}; font: 8.5pt/1.3 'Helvetica Neue', Roboto, Arial, sans-serif; }
h1, h2, .brand, .total { font-family: Baskerville, 'Times New Roman', serif; font-weight: normal; }
h1 { font-size: 23pt; line-height: 1.1; }
h2 { margin: 12pt 0 2pt; font-size: 14pt; break-after: avoid; }
b { font-weight: 600; }
small, .subtle { color: ${textSubtle}; }
small { display: block; font-size: 7.5pt; }
header, .spend { display: flex; justify-content: space-between; align-items: center; }
.brand { display: flex; align-items: center; color: ${accent}; font-size: 14pt; }
.mark { width: 26pt; height: 26pt; margin-right: 4pt; }

.map { margin-top: 9pt; padding: 8pt 12pt; border-radius: 10pt; background: ${background}; }
.faces { display: flex; justify-content: space-around; }
figure { position: relative; text-align: center; }
figcaption, .side, th { color: ${accent}; font-size: 6.5pt; font-weight: 600; letter-spacing: 0.8pt; text-transform: uppercase; }
.face { display: block; width: 117pt; height: 143pt; margin-bottom: 2pt; }
.side { position: absolute; top: 44%; }
.side.left { right: 94%; }
.side.right { left: 94%; }
.legend { display: flex; align-items: center; margin-top: 6pt; padding-top: 6pt; border-top: 0.5pt solid ${border}; }
.legend span { margin-right: 12pt; white-space: nowrap; }
.legend small { margin-left: auto; }
.swatch { width: 9pt; height: 9pt; margin-right: 3pt; vertical-align: -1.5pt; }

table { width: 100%; border-collapse: collapse; table-layout: fixed; }
tr, .map, .spend, footer { break-inside: avoid; page-break-inside: avoid; }
th, td { padding: 3.5pt 7pt 3.5pt 0; text-align: left; vertical-align: baseline; overflow-wrap: anywhere; }
th { border-bottom: 0.75pt solid ${border}; }
td { border-bottom: 0.5pt solid ${divider}; }
th:last-child, td:last-child { padding-right: 0; }
.dose { white-space: nowrap; }
.price { text-align: right; }
.state { padding: 1.5pt 5pt; border-radius: 8pt; font-size: 7.5pt; font-weight: 600; white-space: nowrap; }
.fresh { color: ${fresh.text}; background: ${fresh.tint}; }
.fading { color: ${fading.text}; background: ${fading.tint}; }
.wornOff { color: ${wornOff.text}; background: ${wornOff.tint}; }

.spend { margin-top: 10pt; padding: 6pt 12pt; border-radius: 10pt; background: ${background}; }
.total { margin-left: 12pt; font-size: 16pt; text-align: right; }
footer { margin-top: 10pt; break-before: avoid; color: ${textSubtle}; font-size: 7.5pt; }
`;
