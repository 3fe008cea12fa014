import escapeHtml from 'escape-html';

import { REPORT_CSS } from '@/constants/reportStyles';
import { TREATED_ZONE_STATES } from '@/types/zone';

import { ZONE_STATE_LABELS } from '../zoneStatus';
import {
  REPORT_SIDES_NOTE,
  REPORT_TITLE,
  REPORT_VIEWS,
  type Report,
  type ReportVisit,
  type ReportZone,
} from './report';
import { renderFaceSvg, renderMarkSvg, renderSwatchSvg } from './reportSvg';

const MISSING_VALUE = '—';

const SIDE_LABELS = '<span class="side left">Left</span><span class="side right">Right</span>';

const ZONE_HEADINGS = `
<th style="width: 15%">Zone</th><th style="width: 10%">State</th><th>Product</th>
<th style="width: 16%">Dose</th><th style="width: 14%">Lot</th>
<th style="width: 15%">Treated</th><th style="width: 13%">Est. wear-off</th>`;

const VISIT_HEADINGS =
  '<th style="width: 13%">Date</th><th style="width: 21%">Provider</th><th>Treatment</th>';
const PRICE_HEADING = '<th class="price" style="width: 11%">Cost</th>';

function renderNote(text: string | null | false): string {
  return text ? `<small>${escapeHtml(text)}</small>` : '';
}

function renderFaceMap({ zoneStates }: Report): string {
  const figures = REPORT_VIEWS.map(
    ({ view, caption }) => `<figure>
${renderFaceSvg(view, zoneStates)}${view === 'front' ? SIDE_LABELS : ''}
<figcaption>${caption}</figcaption>
</figure>`,
  );
  const legend = TREATED_ZONE_STATES.map(
    (state) => `<span>${renderSwatchSvg(state)}${ZONE_STATE_LABELS[state]}</span>`,
  );
  return `<div class="map">
<div class="faces">${figures.join('')}</div>
<div class="legend">${legend.join('')}${renderNote(REPORT_SIDES_NOTE)}</div>
</div>`;
}

function renderZoneRow(zone: ReportZone): string {
  const zoneNotes = [zone.isPair && 'Left and right', zone.isAlsoActive && 'Also active'];
  const touchUpNote = zone.touchedUpOn && `Touch-up ${zone.touchedUpOn}`;
  return `<tr>
<td><b>${escapeHtml(zone.label)}</b>${zoneNotes.map(renderNote).join('')}</td>
<td><span class="state ${zone.state}">${ZONE_STATE_LABELS[zone.state]}</span></td>
<td>${escapeHtml(zone.product)}</td>
<td>${escapeHtml(zone.dose)}</td>
<td>${escapeHtml(zone.lot ?? MISSING_VALUE)}</td>
<td>${escapeHtml(zone.treatedOn)}${renderNote(touchUpNote)}</td>
<td>${escapeHtml(zone.wearOffDate)}${renderNote(zone.isWearOffReported && 'Reported by me')}</td>
</tr>`;
}

function renderProduct({ name, doses }: ReportVisit['products'][number]): string {
  const doseSpans = doses.map((dose) => `<span class="dose">${escapeHtml(dose)}</span>`);
  return `<p><b>${escapeHtml(name)}</b>&nbsp; ${doseSpans.join(' · ')}</p>`;
}

function renderVisitRow(visit: ReportVisit): string {
  return `<tr>
<td><b>${escapeHtml(visit.date)}</b>${renderNote(visit.isTouchUp && 'Touch-up')}</td>
<td>${escapeHtml(visit.provider ?? MISSING_VALUE)}</td>
<td>${visit.products.map(renderProduct).join('')}</td>
${visit.price === null ? '' : `<td class="price">${escapeHtml(visit.price)}</td>`}
</tr>`;
}

function renderTable(title: string, headings: string, rows: string[]): string {
  const body =
    rows.length === 0
      ? '<p class="subtle">Nothing logged yet.</p>'
      : `<table><thead><tr>${headings}</tr></thead><tbody>${rows.join('')}</tbody></table>`;
  return `<h2>${title}</h2>${body}`;
}

function renderSpend({ spend }: Report): string {
  if (!spend) return '';
  return `<div class="spend">
<div><b>${escapeHtml(spend.title)}</b>${renderNote(spend.visitCount)}</div>
<div class="total">${escapeHtml(spend.total)}</div>
</div>`;
}

/** A self-contained document: no script, external font or image. The printer adds the margins. */
export function renderReportHtml(report: Report): string {
  const visitHeadings = VISIT_HEADINGS + (report.spend ? PRICE_HEADING : '');
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="format-detection" content="telephone=no">
<title>${REPORT_TITLE}</title>
<style>${REPORT_CSS}</style>
</head>
<body>
<header>
<div><h1>${REPORT_TITLE}</h1><p class="subtle">My own record, as of ${escapeHtml(report.date)}</p></div>
<div class="brand">${renderMarkSvg()}Evenfall</div>
</header>
${renderFaceMap(report)}
${renderTable('Zones', ZONE_HEADINGS, report.zones.map(renderZoneRow))}
${renderTable('Recent visits', visitHeadings, report.visits.map(renderVisitRow))}
${renderSpend(report)}
<footer>${escapeHtml(report.disclaimer)}</footer>
</body>
</html>`;
}
