import { findGameErrors, type GameInput } from '../games/gameRules';
import { findPastSeasonErrors, type PastSeasonInput } from '../games/pastSeasonRules';
import type { Game, PastSeason } from '../games/types';
import {
  compareLatestDateFirst,
  compareNewestFirst,
  omitRecord,
  upsertRecord,
} from '../profiles/recordOrder';
import { findNewHighlights, type Highlight } from '../stats/highlights';
import { createRecordService } from '../storage/services/recordService';
import { requireActiveProfile } from './profileSlice';
import type { SliceContext } from './types';
import { updateProfileRecords } from './updateProfileRecords';

export type GameSlice = {
  /** Resolves with the personal bests and milestones that the save set. */
  saveGame(input: GameInput, existing?: Game): Promise<Highlight[]>;
  deleteGame(game: Game): Promise<void>;
  savePastSeason(input: PastSeasonInput, existing?: PastSeason): Promise<void>;
  deletePastSeason(season: PastSeason): Promise<void>;
};

export function createGameSlice(context: SliceContext): GameSlice {
  const { get, repositories, generateIdentity } = context;
  const gameService = createRecordService(repositories.games, generateIdentity, findGameErrors);
  const seasonService = createRecordService(
    repositories.pastSeasons,
    generateIdentity,
    findPastSeasonErrors,
  );

  return {
    async saveGame(input, existing) {
      const previousState = get();
      const game = await gameService.save(requireActiveProfile(previousState).id, input, existing);
      updateProfileRecords(context, game.profileId, ({ games }) => ({
        games: upsertRecord(games, game, compareLatestDateFirst),
      }));
      get().trackEvent('game_saved');
      return findNewHighlights(previousState, get(), game.id);
    },

    async deleteGame(game) {
      await gameService.remove(game.id);
      updateProfileRecords(context, game.profileId, ({ games }) => ({
        games: omitRecord(games, game.id),
      }));
    },

    async savePastSeason(input, existing) {
      const season = await seasonService.save(requireActiveProfile(get()).id, input, existing);
      updateProfileRecords(context, season.profileId, ({ pastSeasons }) => ({
        pastSeasons: upsertRecord(pastSeasons, season, compareNewestFirst),
      }));
      get().trackEvent('past_season_saved');
    },

    async deletePastSeason(season) {
      await seasonService.remove(season.id);
      updateProfileRecords(context, season.profileId, ({ pastSeasons }) => ({
        pastSeasons: omitRecord(pastSeasons, season.id),
      }));
    },
  };
}
