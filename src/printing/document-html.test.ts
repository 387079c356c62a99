import { renderDocumentHtml } from './document-html';

describe('renderDocumentHtml', () => {
  it('keeps user text as text in every block', () => {
    const text = '"><script>alert(1)</script>';
    const html = renderDocumentHtml({
      title: text,
      language: 'en',
      blocks: [
        { type: 'text', text },
        { type: 'row', left: text, right: text },
        { type: 'stamp', text },
        { type: 'signature', label: text },
        { type: 'qr', payload: text, label: text },
      ],
    });
    expect(html).not.toContain('<script');
    expect(html.split('&#34;&#62;&#60;script&#62;')).toHaveLength(8);
  });

  it('embeds the logo and the QR code, so that it needs no network', () => {
    const html = renderDocumentHtml({
      title: 'Bill',
      language: 'ne',
      blocks: [
        { type: 'logo', png: Uint8Array.of(0x89, 0x50, 0x4e) },
        { type: 'qr', payload: 'A', label: 'QR' },
      ],
    });
    expect(html).toContain('src="data:image/png;base64,iVBO"');
    expect(html).toContain('<svg viewBox="0 0 29 29"');
    expect(html).not.toMatch(/https?:/);
  });
});
