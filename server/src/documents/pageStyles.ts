import { DARK_COLORS, LIGHT_COLORS } from '@tuition/core/colors';

function declareVariables(colors: Record<string, string>): string {
  return Object.entries(colors)
    .map(([name, color]) => `--${name}:${color}`)
    .join(';');
}

/** The style sheet of every public page. It uses the phone's own fonts, so a page is a single request. */
export const PAGE_STYLES = `
:root{color-scheme:light dark;${declareVariables(LIGHT_COLORS)}}
@media(prefers-color-scheme:dark){:root{${declareVariables(DARK_COLORS)}}}
*{box-sizing:border-box;margin:0}
body{background:var(--ground);color:var(--text);font:1rem/1.5 Mukta,system-ui,sans-serif;overflow-wrap:anywhere}
header{background:var(--bar);color:#fff}
header>div,main{max-width:560px;margin:auto;padding:16px}
main,section,form{display:grid;gap:12px;grid-template-columns:minmax(0,1fr)}
main{gap:16px;container-type:inline-size}
section{padding:16px;border:1px solid var(--rule);border-radius:6px;background:var(--surface)}
h1{font-size:1.25rem}
h2{font-size:1.125rem}
h1,h2,th,strong,label{font-weight:600}
a{color:var(--brand)}
table{width:100%;border-collapse:collapse}
th,td{padding:8px 0;text-align:left;vertical-align:top}
th{color:var(--muted);font-size:.875rem}
tr+tr,thead+tbody{border-top:1px solid var(--rule)}
label{display:grid;gap:4px;font-size:.875rem}
input,button,.button{min-height:48px;padding:11px 16px;border-radius:6px;font:inherit;font-size:1rem}
input{width:100%;border:1px solid var(--outline);background:var(--surface);color:inherit;font-weight:400}
button,.button{display:block;border:0;background:var(--brand);color:var(--onBrand);font-weight:600;text-align:center;text-decoration:none;cursor:pointer}
button:active,.button:active,button:disabled{opacity:.7}
.secondary{background:var(--brandTint);color:var(--brand)}
.row{display:flex;gap:12px;align-items:center;justify-content:space-between}
.wraps{flex-wrap:wrap;row-gap:0}
.row>button,.row>.button,.row>.badge{flex:none}
.languages{flex:none;display:grid;gap:4px}
.languages a{padding:10px 12px;border:1px solid;border-radius:6px;color:inherit;text-decoration:none}
.figure{font-size:2rem;font-weight:600;line-height:1.25}
.number{padding-left:12px;text-align:right;white-space:nowrap}
.caption{color:var(--muted);font-size:.875rem}
.badge,.notice{border-radius:4px;background:var(--mutedTint)}
.badge{padding:2px 8px;font-size:.875rem;font-weight:600;white-space:nowrap}
.notice{padding:12px}
.success{background:var(--successTint);color:var(--success)}
.warning{background:var(--warningTint);color:var(--warning)}
.danger{background:var(--dangerTint);color:var(--danger)}
.picture{width:220px;max-width:100%;margin:auto}
@container(max-width:14rem){td{display:block}.number{padding:0 0 8px;text-align:left}nav h2{font-size:.75rem}.figure{font-size:1.5rem}}
`;
