import type { Language } from '@mitaine/contract';
import escape from 'escape-html';

/** What a mail or a small web page says. Every part is plain text. */
export interface Letter {
  language: Language;
  title: string;
  paragraphs: string[];
  code?: string;
  action?: { label: string; url: string };
  /** Small print, below the code or the button. */
  footnote?: string;
}

const SIGNATURE: Record<Language, string> = {
  fr: 'Mitaine · Données hébergées au Canada, jamais vendues',
  en: 'Mitaine · Data hosted in Canada, never sold',
};

export function letterAsText(letter: Letter): string {
  const { title, paragraphs, code, action, footnote, language } = letter;
  return [
    title,
    ...paragraphs,
    code,
    action && `${action.label}\n${action.url}`,
    footnote,
    SIGNATURE[language],
  ]
    .filter(Boolean)
    .join('\n\n');
}

const paragraph = (style: string, text?: string) =>
  text ? `<p style="margin:16px 0 0;${style}">${escape(text)}</p>` : '';

const button = (action: Letter['action']) =>
  action
    ? `<p style="margin:24px 0 0"><a href="${escape(action.url)}" style="display:block;padding:13px 16px;border-radius:12px;background:#0D4C92;color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none">${escape(action.label)}</a></p>`
    : '';

/** Styles are inline because mail programs drop style sheets. */
export function letterAsHtml(letter: Letter): string {
  const smallPrint = 'font-size:14px;color:#64748B';
  return `<!doctype html>
<html lang="${letter.language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(letter.title)}</title>
</head>
<body style="margin:0;padding:32px 20px;background:#F8FAFC;color:#1E293B;font:16px/1.5 Inter,system-ui,Arial,sans-serif;overflow-wrap:anywhere">
<div role="main" style="max-width:480px;margin:0 auto">
<div style="padding:18px 28px;border-radius:16px 16px 0 0;background:#0D4C92;color:#FFFFFF;font-size:22px;font-weight:700">Mitaine</div>
<div style="padding:28px;border-radius:0 0 16px 16px;background:#FFFFFF">
<h1 style="margin:0;color:#0D4C92;font-size:22px;line-height:1.3">${escape(letter.title)}</h1>
${letter.paragraphs.map(text => paragraph('', text)).join('\n')}
${paragraph('padding:14px;border-radius:12px;background:#E6F0FF;color:#0D4C92;font-size:28px;font-weight:700;letter-spacing:4px;text-align:center', letter.code)}
${button(letter.action)}
${paragraph(smallPrint, letter.footnote)}
</div>
${paragraph(`${smallPrint};text-align:center`, SIGNATURE[letter.language])}
</div>
</body>
</html>`;
}
