import {
  createPngDataUri,
  type PaperBlock,
  type PaperDocument,
  type PaperTextStyle,
} from './paper-document';
import { createQrModules } from './qr-modules';

// Android and iOS each ship one of the Devanagari families, so the page loads no font.
const STYLE_SHEET = `
@page { margin: 14mm; }
body { width: 92mm; margin: 0 auto; color: #000; background: #fff; overflow-wrap: break-word;
  font: 11pt/1.5 'Noto Sans', 'Noto Sans Devanagari', 'Kohinoor Devanagari', sans-serif; }
p { margin: 0; white-space: pre-line; }
p, .row, .stamp, .signature, svg { page-break-inside: avoid; }
.small { font-size: 9pt; } .large { font-size: 13.5pt; } .title { font-size: 16pt; }
.bold { font-weight: 700; } .center { text-align: center; } .right { text-align: right; }
.row { display: flex; flex-wrap: wrap; }
.row p { max-width: 100%; }
.row p + p { flex: 1 0 auto; box-sizing: border-box; padding-left: 4mm; text-align: right; }
hr { margin: 2mm 0; border: 0; border-top: 1px dashed #000; }
img { display: block; max-width: 100%; max-height: 28mm; margin: 0 auto; }
svg { display: block; width: 62mm; height: 62mm; margin: 0 auto; }
.stamp { margin: 2mm 0; padding: 1mm 2mm; border: 2px solid #000; }
.signature { margin: 16mm 10mm 0; border-top: 1px solid #000; }
.spacer { height: 2mm; }`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function getTextClasses({ size = 'body', isBold = false }: PaperTextStyle): string {
  return isBold ? `${size} bold` : size;
}

function renderQrSvg(payload: string, label: string): string {
  const { size, darkModules } = createQrModules(payload);
  const path = darkModules.map(({ x, y }) => `M${x} ${y}h1v1h-1z`).join('');
  const attributes = `viewBox="0 0 ${size} ${size}" role="img" aria-label="${escapeHtml(label)}"`;
  return `<svg ${attributes} shape-rendering="crispEdges"><path d="${path}"/></svg>`;
}

function renderBlock(block: PaperBlock): string {
  switch (block.type) {
    case 'text':
      return `<p class="${getTextClasses(block)} ${block.align ?? 'left'}">${escapeHtml(block.text)}</p>`;
    case 'row':
      return `<div class="row ${getTextClasses(block)}"><p>${escapeHtml(block.left)}</p><p>${escapeHtml(block.right)}</p></div>`;
    case 'logo':
      return `<img alt="" src="${createPngDataUri(block.png)}">`;
    case 'divider':
      return '<hr>';
    case 'stamp':
      return `<p class="stamp large bold center">${escapeHtml(block.text)}</p>`;
    case 'qr':
      return renderQrSvg(block.payload, block.label);
    case 'signature':
      return `<p class="signature center">${escapeHtml(block.label)}</p>`;
    case 'spacer':
      return '<div class="spacer"></div>';
  }
}

/** Returns a self-contained page for expo-print. It makes no network request. */
export function renderDocumentHtml({ title, language, blocks }: PaperDocument): string {
  return `<!DOCTYPE html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>${STYLE_SHEET}</style>
</head>
<body>
${blocks.map(renderBlock).join('\n')}
</body>
</html>`;
}
