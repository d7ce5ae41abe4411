import { foldKeyword } from '@shopbell/shared/keywords/fold';
import { findPhrases } from '../../drafts/checks/text-rules';

const LINK = /https?:\/\/[!-'*-~]+/g;

/** A name inside a cited address is no mention. Folding drops the space in `麺屋 椿`. */
export const namesShop = (answer: string, names: string[]): boolean =>
  findPhrases(foldKeyword(answer.replace(LINK, ' ')), names).length > 0;
