export { findSeason, listDueSeasons } from './records';
export { anonymizeResults, exportSeasonResults, saveFinalResults } from './results';
export { registerSeasonRoutes } from './routes';
export { deleteScheduledSeason } from './schedule';
export { calculateResults } from './standings';
export { addTeamMemberships, endTeamMemberships } from './teamMemberships';
export {
  getTeamStandingsBySeasonId,
  listTeamStandings,
  saveFinalTeamResults,
} from './teamStandings';
export { anonymizeTeamMemberships, exportTeamMemberships } from './teamUserData';
