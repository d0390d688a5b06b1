import escape from 'escape-html';

class Markup {
  constructor(text) {
    this.text = text;
  }
}

const written = (value) =>
  [value ?? '']
    .flat()
    .map((part) => (part instanceof Markup ? part.text : escape(part)))
    .join('');

/** A template whose values are escaped, unless they are themselves made with it. */
export const html = (strings, ...values) =>
  new Markup(String.raw({ raw: strings }, ...values.map(written)));

export const table = (headings, rows) =>
  html`<table>
    <tr>
      ${headings.map((heading) => html`<th>${heading}</th>`)}
    </tr>
    ${rows.map(
      (cells) =>
        html`<tr>
          ${cells.map((cell) => html`<td>${cell}</td>`)}
        </tr>`,
    )}
  </table>`;

export const page = (title, content) =>
  html`<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <link rel="icon" href="data:," />
      <title>${title}</title>
      <style>
        body {
          max-width: 60rem;
          margin: auto;
          padding: 1rem;
          font: 15px/1.5 system-ui;
          background: #f4f7fb;
          color: #1e293b;
        }
        h1,
        h2 {
          color: #173b6c;
        }
        table {
          width: 100%;
          border-collapse: collapse;
          background: #fff;
        }
        th,
        td {
          padding: 0.5rem;
          border: 1px solid #d9e2ec;
          text-align: left;
        }
        code {
          font-size: inherit;
          user-select: all;
        }
        pre {
          font: inherit;
          white-space: pre-wrap;
        }
        input {
          width: 4rem;
          margin-right: 0.5rem;
          padding: 0.4rem;
          font: inherit;
        }
        button {
          padding: 0.6rem 1rem;
          border: 0;
          border-radius: 10px;
          background: #f28c28;
          font: inherit;
          font-weight: 700;
        }
      </style>
      <h1>${title}</h1>
      ${content}
    </html>`.text;
