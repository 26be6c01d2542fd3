import { compile } from 'html-to-text';

const convert = compile({
  wordwrap: false,
  limits: { maxDepth: 100 },
  selectors: [
    { selector: 'a', format: 'inline' },
    ...['img', 'script', 'style', 'pre', 'hr', 'sup'].map((selector) => ({
      selector,
      format: 'skip',
    })),
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'blockquote', 'ul', 'ol', 'li', 'tr'].map(
      (selector) => ({ selector, format: 'block' }),
    ),
    ...['td', 'th', 'td > p', 'th > p'].map((selector) => ({ selector, format: 'cell' })),
  ],
  formatters: {
    /** Keeps a table row on one line, where it reads as one statement. */
    cell(element, walk, builder) {
      walk(element.children, builder);
      builder.addInline(' ');
    },
  },
});

/** The words of a piece of HTML, one line for each paragraph, list item and table row. */
export function textOfHtml(html: string): string {
  return convert(html);
}
