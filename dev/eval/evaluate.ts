import { keywordLevels } from '@shopbell/shared/api/shops';
import { AiClient } from '../../server/src/integrations/ai/ai-client';
import { StandInClient } from '../stand-in/client';
import type { RunningStandIn } from '../stand-in/start-stand-in';
import { openEvalShop } from './eval-shop';
import { gradeDrafts } from './grade';
import {
  complaintFigures,
  deliveryFigures,
  draftFigures,
  gradeFigures,
  keywordFigures,
  languageFigures,
  openingFigures,
  type Figures,
} from './measures';
import type { Row } from './rows';
import { runTrial, type Trial } from './trial';

interface Options {
  /** How many rows go to the model. All of them are imported. */
  limit?: number;
  /** Has the model label its drafts, which the fake cannot do. */
  graded: boolean;
  onTrial?: (trial: Trial) => void;
}

/** Takes the rows from Google to a sent reply, one by one, with the keyword levels in turn. */
export async function evaluate(
  standIn: RunningStandIn,
  rows: Row[],
  { limit, graded, onTrial }: Options,
): Promise<Record<string, Figures>> {
  const { shopId, owner, imported } = await openEvalShop(standIn, rows);
  const trials: Trial[] = [];
  for (const [index, each] of imported.slice(0, limit).entries()) {
    const level = keywordLevels[index % keywordLevels.length] ?? 'medium';
    const trial = await runTrial(standIn, owner, each, level);
    trials.push(trial);
    onTrial?.(trial);
  }
  const grades = graded ? await gradeDrafts(standIn.app.get(AiClient), trials) : [];
  const { replyWrites } = await new StandInClient(standIn.url).readGoogle(shopId);
  return {
    'End to end': {
      Rows: rows.length,
      Imported: imported.length,
      ...deliveryFigures(trials, replyWrites),
    },
    'Language of the reviews': languageFigures(imported),
    Complaints: complaintFigures(trials),
    Drafts: draftFigures(trials),
    'Drafts, model-labelled': gradeFigures(grades),
    'Commonest opening': openingFigures(trials),
    Keywords: keywordFigures(trials),
  };
}
