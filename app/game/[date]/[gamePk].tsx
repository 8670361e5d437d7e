export { MatchupPage as default } from '../../../src/components/matchup/MatchupPage';
