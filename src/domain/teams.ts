import teams from '../data/teams.json';
import { type Game, teamIdsOf } from './game';
import { bySide, type Sides } from './sides';

export interface Team {
    teamId: number;
    code: string;
    shortName: string;
    fullName: string;
    /** Null for a side outside the 30 clubs, such as the All-Stars or a postseason place not yet filled. */
    color: string | null;
    venueId: number | null;
}

export const TEAMS: readonly Team[] = teams;

const CODE_LENGTH = 3;
const teamsById = new Map(TEAMS.map((team) => [team.teamId, team]));

function codeFrom(name: string): string {
    const words = name.replace(' All-Stars', '').split(' ');
    const letters = words.length > 1 ? words.map((word) => word.charAt(0)).join('') : name;
    return letters.slice(0, CODE_LENGTH).toUpperCase();
}

function outsider(teamId: number, name: string): Team {
    return { teamId, code: codeFrom(name), shortName: name, fullName: name, color: null, venueId: null };
}

export function teamsOf(game: Game): Sides<Team> {
    const ids = teamIdsOf(game);
    return bySide((side) => teamsById.get(ids[side]) ?? outsider(ids[side], game.teamNames[side]));
}

/** "PIT @ DET". */
export function clubsLabel(game: Game): string {
    const { away, home } = teamsOf(game);
    return `${away.code} @ ${home.code}`;
}
