/** A generous guess at a figure's width, in multiples of its font size. */
export function widthInEms(figure: string): number {
  const narrow = figure.match(/[.,\s]/g)?.length ?? 0;
  const fullWidth = figure.match(/[\u3001-\uffee%MW]/g)?.length ?? 0;
  return narrow * 0.32 + fullWidth + (figure.length - narrow - fullWidth) * 0.7;
}
