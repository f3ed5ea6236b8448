import escapeHtml from 'escape-html';
import type { LinkPreview } from './linkPreview.js';

const SITE_NAME = 'Einsatzblick';

/** Replaces the title of the exported page and adds the Open Graph tags. */
export function renderPage(
  template: string,
  { title, description }: LinkPreview,
  publicUrl: string,
  pagePath: string,
): string {
  const properties = {
    'og:type': 'website',
    'og:site_name': SITE_NAME,
    'og:locale': 'de_AT',
    'og:title': title,
    'og:description': description,
    'og:url': publicUrl + pagePath,
    'og:image': `${publicUrl}/link-preview.png`,
    'og:image:width': '1200',
    'og:image:height': '630',
  };
  const tags = [
    `<title>${escapeHtml(title)} · ${SITE_NAME}</title>`,
    ...Object.entries(properties).map(
      ([property, content]) => `<meta property="${property}" content="${escapeHtml(content)}">`,
    ),
    '<meta name="twitter:card" content="summary_large_image">',
  ];
  // A replacement string would interpret `$&` and similar patterns in source text.
  return template
    .replace(/<title>.*?<\/title>/s, '')
    .replace('</head>', () => `${tags.join('\n')}\n</head>`);
}
