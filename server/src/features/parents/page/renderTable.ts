import { html, type Html } from '../../../documents/html';

interface TableRow {
  label: Html | string;
  caption?: string;
  value: string;
}

export function renderHeading(title: string, figure: string | null): Html {
  return html`<div class="row wraps">
    <h2>${title}</h2>
    ${figure && html`<p class="figure">${figure}</p>`}
  </div>`;
}

/** Renders labels with their figures on the right, or nothing when there are no rows. */
export function renderTable(rows: TableRow[]): Html | null {
  if (rows.length === 0) return null;
  const renderRow = ({ label, caption, value }: TableRow) =>
    html`<tr>
      <td>${label}${caption && html`<p class="caption">${caption}</p>`}</td>
      <td class="number">${value}</td>
    </tr>`;
  return html`<table>
    ${rows.map(renderRow)}
  </table>`;
}
