import { LIGHT_THEME, type Tone } from '../../../constants/theme';
import type { CountStatus } from '../../../domain/variance';
import type { Markup } from './markup';

const { colors, tones } = LIGHT_THEME;

function buildStatusRules(status: CountStatus, tone: Tone): string {
  return `
    .${status} .badge { background: ${tone.container}; color: ${tone.text}; }
    .${status} .bar { background: ${tone.fill}; }`;
}

// A CSS pixel prints as 0.8 points on iOS and 0.75 on Android, so no rule depends on the width of the page.
// WebKit splits a <tr> across pages but keeps a block whole, so a table row is a block.
const STYLE_SHEET = `
  @page { margin: 0; }
  * { box-sizing: border-box; margin: 0; }
  html { -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none; }
  body {
    padding: 0 1px;
    color: ${colors.text};
    font: 11px/14px -apple-system, Roboto, Helvetica, Arial, sans-serif;
    font-variant-numeric: tabular-nums;
    overflow-wrap: break-word;
  }
  h1 { margin: 12px 0 2px; font-size: 22px; line-height: 26px; letter-spacing: -0.4px; }
  h2 { margin-bottom: 6px; font-size: 12px; line-height: 16px; }
  section { padding-top: 14px; break-inside: avoid; }

  .columns { display: flex; }
  .columns > * + * { margin-left: 8px; }
  .centered { align-items: center; }
  .wide { flex: 1; min-width: 0; }
  .wrapping { flex-wrap: wrap; justify-content: flex-end; }
  .wrapping .wide { flex-basis: 150px; }
  .muted { color: ${colors.textSecondary}; }
  .brand { color: ${colors.onPrimaryContainer}; }
  .overline { font-size: 9px; font-weight: 700; text-transform: uppercase; }
  .truncated { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
  .footnote { padding-top: 4px; color: ${colors.textSecondary}; font-size: 9px; }

  .results { min-height: 740px; }
  .masthead { padding-bottom: 8px; border-bottom: 2px solid ${colors.primary}; }
  .masthead .brand { font-size: 15px; line-height: 18px; }
  .card { flex: 1; padding: 8px 10px; border: 1px solid ${colors.border}; border-radius: 8px; }
  .card b { display: block; font-size: 15px; line-height: 20px; white-space: nowrap; }
  .long-amounts .card b { font-size: 9px; }
  .banner { margin-bottom: 8px; border: 0; background: ${colors.primaryContainer}; }
  .banner b { font-size: 24px; line-height: 30px; }
  .chart-row { height: 17px; }
  .chart-label { width: 130px; }
  .track { border-radius: 3px; background: ${colors.surfaceMuted}; }
  .bar { height: 10px; border-radius: 3px; }
  .signature { margin-top: 28px; padding-top: 2px; border-top: 1px solid ${colors.textSecondary}; }

  .running-title { height: 38px; padding-top: 6px; line-height: 22px; }
  .running-title b { font-size: 15px; }
  .running-title .wide { text-align: right; }
  .table-header { padding: 4px 8px; border-radius: 4px; background: ${colors.primaryContainer}; font-weight: 700; }
  .row { padding: 4px 8px; border-bottom: 1px solid ${colors.border}; break-inside: avoid; }
  .location-row { padding-top: 1px; padding-bottom: 1px; }
  .details { color: ${colors.textSecondary}; font-size: 10px; line-height: 13px; }
  .note { white-space: pre-line; }
  .status { flex: none; width: 58px; }
  .number { flex: none; min-width: 60px; text-align: right; white-space: nowrap; }
  .completion { min-width: 70px; }
  .badge { display: inline-block; padding: 0 6px; border-radius: 7px; font-size: 9px; font-weight: 700; }
  ${buildStatusRules('red', { fill: tones.red.fill, container: tones.red.text, text: colors.surface })}
  ${buildStatusRules('orange', tones.orange)}
  ${buildStatusRules('yellow', tones.yellow)}
  ${buildStatusRules('green', tones.green)}
  ${buildStatusRules('pending', tones.neutral)}
`;

export function buildHtmlDocument(body: Markup): string {
  return `<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <style>${STYLE_SHEET}</style>
      </head>
      <body>${body.html}</body>
    </html>`;
}
