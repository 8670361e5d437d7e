import { type Team, TEAMS } from '../teams';

// What sportsbooks, stats sites and fans call a club, besides its code, its two names and its city.
const OTHER_NAMES: Record<string, string[]> = {
    ATH: ['OAK', 'SAC', "A's", 'Oakland', 'Sacramento', 'Oakland Athletics', "Oakland A's", 'Sacramento Athletics'],
    AZ: ['ARI', 'ARZ', 'Arizona', 'Diamondbacks', 'ARI Diamondbacks'],
    BAL: ["O's"],
    CHC: ['CHN', 'CHI'],
    CLE: ['Indians', 'Cleveland Indians'],
    CWS: ['CHW', 'CHA', 'CHI'],
    KC: ['KCR', 'KCA', 'KAN'],
    LAA: ['ANA', 'LA', 'Anaheim'],
    LAD: ['LAN', 'LA'],
    MIA: ['FLA'],
    NYM: ['NYN', 'NY'],
    NYY: ['NYA', 'NY', 'Yanks'],
    SD: ['SDP', 'SDN'],
    SF: ['SFG', 'SFN'],
    STL: ['SLN', 'Cards', 'Saint Louis'],
    TB: ['TBR', 'TBA', 'TAM', 'Tampa'],
    TOR: ['Jays'],
    WSH: ['WAS', 'WSN', 'Nats'],
};

function plainName(name: string): string {
    return name.toLowerCase().replace(/[^a-z\d]/g, '');
}

function namesOf({ code, shortName, fullName }: Team): string[] {
    const city = fullName.replace(shortName, '');
    const names = [code, city, ...(OTHER_NAMES[code] ?? [])];
    return [shortName, fullName, ...names, ...names.map((name) => `${name} ${shortName}`)].map(plainName).filter(Boolean);
}

const teamIdsByName = new Map<string, number[]>();
for (const team of TEAMS) {
    for (const name of new Set(namesOf(team))) teamIdsByName.set(name, [...(teamIdsByName.get(name) ?? []), team.teamId]);
}

/** Every club that goes by this name. "Chicago" is two, and the schedule then tells which played. */
export function teamIdsNamed(name: string): number[] {
    return teamIdsByName.get(plainName(name)) ?? [];
}
