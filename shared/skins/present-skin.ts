import type { Skin, SkinInput } from '../api/skins';

/** A skin as it is shown, alike for a saved one and for the editor's preview. */
export function presentSkin(
  { colors, logoId, subtitle, notices, links, bannerIds }: SkinInput,
  agencyName: string,
  urlOf: (imageId: string) => string,
): Skin {
  const images = { logoUrl: logoId && urlOf(logoId), banners: bannerIds.map(urlOf) };
  return { agencyName, colors, subtitle, notices, links, ...images };
}
