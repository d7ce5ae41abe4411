import { Type } from 'class-transformer';
import { IsObject, IsOptional, IsUrl, IsUUID, Matches, ValidateNested } from 'class-validator';
import { field, IdField, Optional, TextField, TextListField, Tidy } from '../input/fields';
import { problems } from '../input/problems';
import type { SkinColors } from '../skins/colors';
import { get, post, put, remove } from './endpoint';
import { defineErrors } from './errors';

export const skinLimits = { notices: 5, links: 6, banners: 3 };

export interface Skin {
  agencyName: string;
  colors: SkinColors;
  logoUrl: string | null;
  subtitle: string;
  notices: string[];
  links: string[];
  banners: string[];
}

export interface SkinSettings {
  agencyName: string;
  /** Null while the agency inherits. */
  own: SkinInput | null;
  /** That of the nearest ancestor that has one. */
  inherited: Skin | null;
}

export interface SkinProposal extends Pick<Skin, 'colors' | 'subtitle'> {
  name: string;
}

export const skinErrors = defineErrors({
  skin_unreadable: {
    status: 422,
    ja: 'この配色では文字が読みにくいため、保存できません。',
    en: 'These colours make text hard to read, so they can’t be saved.',
    es: 'Con estos colores el texto se lee mal, así que no se pueden guardar.',
  },
});

const notALink = {
  ja: 'https:// で始まるURLを、1行に1つずつ入力してください。',
  en: 'Give one address on each line, starting with https://.',
  es: 'Escribe una dirección en cada línea, que empiece por https://.',
};

const ColorField = () =>
  field(
    Tidy(text => text.trim().toUpperCase()),
    Matches(/^#[\dA-F]{6}$/, { context: problems.invalid }),
  );

class SkinColorsInput implements SkinColors {
  @ColorField() brand!: string;
  @ColorField() background!: string;
  @ColorField() text!: string;
}

const ColorsField = () =>
  field(
    Type(() => SkinColorsInput),
    IsObject({ context: problems.invalid }),
    ValidateNested(),
  );

/** People leave the scheme out, or type it with a capital or in full width. */
const tidyLink = (link: string) =>
  link.normalize('NFKC').replace(/^(https:\/\/|(?=[^:/]+(\/|$)))/i, 'https://');

const LinksField = () =>
  field(
    TextListField({ most: skinLimits.links, max: 300 }, tidyLink),
    IsUrl(
      { protocols: ['https'], require_protocol: true, disallow_auth: true },
      { each: true, context: notALink },
    ),
  );

const BannersField = () =>
  field(
    TextListField({ most: skinLimits.banners, max: 36 }),
    IsUUID('all', { each: true, context: problems.invalid }),
  );

/** A whole skin: what is left out is cleared. */
export class SkinInput {
  @ColorsField() colors!: SkinColors;
  @IsOptional() @IdField() logoId: string | null = null;
  @TextField({ max: 60, mayBeEmpty: true }) subtitle: string = '';
  @TextListField({ most: skinLimits.notices, max: 200 }) notices: string[] = [];
  @LinksField() links: string[] = [];
  @BannersField() bannerIds: string[] = [];
}

export class SkinWishInput {
  /** The mood that the agency is after. */
  @Optional() @TextField({ max: 200, mayBeEmpty: true }) wish?: string;
}

export const skinsApi = {
  ofShop: get('/shops/:shopId/skin').returns<{ skin: Skin | null }>(),
  settings: get('/agency/skin').returns<SkinSettings>(),
  save: put('/agency/skin', SkinInput).returns<SkinSettings>(),
  revert: remove('/agency/skin').returns<SkinSettings>(),
  /** Exactly three, all readable. Saves nothing. */
  propose: post('/agency/skin/proposals', SkinWishInput).returns<{ proposals: SkinProposal[] }>(),
};
