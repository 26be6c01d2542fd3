import { createRequire } from 'node:module';
import type { TDocumentDefinitions } from 'pdfmake/interfaces';

const fontFile = (name: string) =>
  createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);

/** The document can reach no URL, and no file but its two fonts. */
export async function renderPdf(document: TDocumentDefinitions): Promise<Buffer> {
  const { default: pdfmake } = await import('pdfmake');
  const font = {
    normal: fontFile('DejaVuSansCondensed'),
    bold: fontFile('DejaVuSansCondensed-Bold'),
  };
  pdfmake.setFonts({ DejaVu: font });
  pdfmake.setUrlAccessPolicy(() => false);
  pdfmake.setLocalAccessPolicy((path) => Object.values(font).includes(path));
  const defaultStyle = { ...document.defaultStyle, font: 'DejaVu' };
  return pdfmake.createPdf({ ...document, defaultStyle }).getBuffer();
}
