export { findSeason, listDueSeasons } from './records';
export { anonymizeResults, exportSeasonResults, saveFinalResults } from './results';
export { registerSeasonRoutes } from './routes';
export { deleteScheduledSeason } from './schedule';
export { calculateResults } from './standings';
export { selectTeamActivity, type TeamActivity } from './teamActivity';
export { addTeamMemberships, endTeamMemberships } from './teamMemberships';
export { listTeamStandings, saveFinalTeamResults, toTeamStandings } from './teamStandings';
export { anonymizeTeamMemberships, exportTeamMemberships } from './teamUserData';
