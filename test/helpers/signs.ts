import { PDFiumLibrary } from '@hyzyla/pdfium';
import jsQR from 'jsqr';

/** Prints a sign and scans it. The renderer is WebAssembly, which can reach no installed font. */
export async function printSign(pdf: Uint8Array) {
  const scale = 2;
  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(pdf);
  const pages = document.getPageCount();
  const text = document.getPage(0).getText();
  const { data, width, height } = await document.getPage(0).render({ scale, render: 'bitmap' });
  document.destroy();
  library.destroy();

  /** The share of dark pixels between two heights, given in points. */
  function inkBetween(top: number, bottom: number) {
    const band = data.subarray(top * scale * width * 4, bottom * scale * width * 4);
    const greens = band.filter((_, place) => place % 4 === 1);
    return greens.filter(green => green < 128).length / greens.length;
  }
  return {
    pages,
    text,
    inkBetween,
    scanned: jsQR(new Uint8ClampedArray(data), width, height)?.data,
  };
}
