import escape from 'escape-html';

// Drawn with boxes, since mail programs block pictures: a low sun over the sea.
const MARK = `<div style="width:28px;height:14px;margin-left:6px;border-radius:14px 14px 0 0;background:#F28C28"></div>
<div style="width:40px;height:3px;margin:3px 0 8px;border-radius:2px;background:#FFFFFF"></div>`;

const rowHtml = ([label, value]) =>
  `<tr><td style="padding:6px 0;color:#5F6F85">${escape(label)}</td><td align="right"><b>${escape(value)}</b></td></tr>`;

const blockHtml = (block) =>
  Array.isArray(block)
    ? `<table width="100%" style="margin:16px 0;padding:12px 16px;border-radius:14px;background:#FFF8E5">${block.map(rowHtml).join('')}</table>`
    : `<p style="white-space:pre-line">${escape(block)}</p>`;

const blockText = (block) =>
  Array.isArray(block) ? block.map((row) => row.join(': ')).join('\n') : block;

/** An e-mail in our look. Each block is a paragraph, or a table as `[[label, value], …]`. */
export const letter = (subject, blocks) => ({
  subject,
  text: [...blocks.map(blockText), 'Solferd'].join('\n\n'),
  html: `<div style="max-width:520px;margin:auto;font:15px/23px Helvetica,Arial,sans-serif;color:#1E293B">
<div style="padding:24px;border-radius:18px;background:#173B6C;color:#FFFFFF">${MARK}<b style="font-size:20px">Solferd</b></div>
<div style="padding:8px 24px"><h1 style="font-size:20px">${escape(subject)}</h1>${blocks.map(blockHtml).join('')}</div></div>`,
});
