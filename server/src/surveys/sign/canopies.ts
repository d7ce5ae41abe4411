import type { Look } from '../looks/looks';

type Canopy = (page: PDFKit.PDFDocument, width: number, height: number) => void;

const CURTAIN_PANELS = 4;
const CURTAIN_SLIT = { width: 5, height: 30 };
const AWNING_SCALLOPS = 9;

/** Each outlines the shape of colour that hangs from the top of a sign. */
export const canopies: Record<Look['canopy'], Canopy> = {
  curtain(page, width, height) {
    const pitch = (width + CURTAIN_SLIT.width) / CURTAIN_PANELS;
    page.rect(0, 0, width, height - CURTAIN_SLIT.height);
    for (let panel = 0; panel < CURTAIN_PANELS; panel++)
      page.rect(panel * pitch, 0, pitch - CURTAIN_SLIT.width, height);
  },
  awning(page, width, height) {
    const radius = width / AWNING_SCALLOPS / 2;
    const scallop = `a${radius} ${radius} 0 0 0 ${radius * 2} 0`;
    page.path(`M0 0V${height - radius}${scallop.repeat(AWNING_SCALLOPS)}V0Z`);
  },
  arc(page, width, height) {
    page.path(`M0 0V${height - 40}q${width / 2} 80 ${width} 0V0Z`);
  },
  slant(page, width, height) {
    page.path(`M0 0V${height + 4}l${width} -36V0Z`);
  },
};
