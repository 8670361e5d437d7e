import { RETROSHEET_NOTICE } from '../../domain/backtest';
import { FADE_BELOW, STRONG_ABOVE } from '../../domain/band';
import { MIN_GAMES, MIN_INNINGS } from '../../domain/halfFigures';
import { PARK_FACTOR_SOURCE } from '../../domain/parks';
import { HALF_CEILING, HALF_FLOOR, TYPICAL_HALF, WIND_COUNTS_FROM_KPH } from '../../domain/score';
import { bandNoRunRate, RECORD_SEASONS } from '../../domain/trackRecord';
import { percent, speedText } from '../../utils/formatNumbers';
import type { LinkLineProps } from '../common/LinkLine';
import { HELPLINE, OPEN_METEO_CREDIT } from '../common/SmallPrint';

interface Section {
    title: string;
    text: string[];
    links?: LinkLineProps[];
}

export type TopicName = 'score' | 'responsible' | 'sources' | 'privacy' | 'terms';

const WIND_FLOOR = `${speedText(WIND_COUNTS_FROM_KPH, 'imperial')} (${speedText(WIND_COUNTS_FROM_KPH, 'metric')})`;

const SCORE: Section[] = [
    {
        title: 'Two halves, six outs',
        text: [
            `Each half of the first inning starts at ${percent(TYPICAL_HALF)}. The starter’s ERA and WHIP, the batting club’s OPS against his hand, how often that club scores in the first, the park and the wind each move it up or down.`,
            `A half is held between ${percent(HALF_FLOOR)} and ${percent(HALF_CEILING)}. The score is the two halves multiplied.`,
        ],
    },
    {
        title: 'A ranking, not a probability',
        text: [
            `A score over ${STRONG_ABOVE} is strong, one under ${FADE_BELOW} is a fade, and the rest are neutral.`,
            `In a backtest of ${RECORD_SEASONS}, strong games had no run ${percent(bandNoRunRate('strong'))} of the time, which is well under their scores. To judge a price, use the chance and fair odds in Price check.`,
        ],
    },
    {
        title: 'Wind and roofs',
        text: [
            `The wind is the forecast for first pitch. It counts from ${WIND_FLOOR}, blowing out or in. It counts 0 under a roof, and a retractable roof is taken as open only once the league says so.`,
        ],
    },
    {
        title: 'Incomplete and frozen scores',
        text: [
            `League averages stand in for a starter who is not named or has under ${MIN_INNINGS} innings, for a club with under ${MIN_GAMES} games, and for stats that could not be loaded. Such a score is marked Incomplete.`,
            'A score uses the stats of that morning, and freezes at first pitch.',
        ],
    },
    { title: 'Past results', text: [RETROSHEET_NOTICE] },
];

const RESPONSIBLE: Section[] = [
    {
        title: 'For entertainment only',
        text: [
            'A first inning is close to a coin toss, and sportsbooks keep a share of every bet. Most bettors lose over time, with this app or without it.',
            'Set a limit before you bet, stake only what you can afford to lose, and never chase a loss. Your sportsbook can cap your deposits or shut you out if you ask.',
        ],
    },
    {
        title: 'Someone to talk to',
        text: ['These helplines are free and confidential.'],
        links: [
            { lead: 'United States:', ...HELPLINE },
            { lead: 'United States:', link: '1-800-GAMBLER', url: 'tel:18004262537' },
            { lead: 'Ontario, Canada:', link: '1-866-531-2600', url: 'tel:18665312600' },
            { lead: 'Great Britain:', link: '0808 8020 133', url: 'tel:08088020133' },
            { lead: 'Australia:', link: '1800 858 858', url: 'tel:1800858858' },
        ],
    },
];

const SOURCES: Section[] = [
    { title: 'Games and stats', text: ['Schedules, scores and stats come from the MLB Stats API, © MLB Advanced Media.'] },
    {
        title: 'Weather',
        text: ['Six Outs turns each forecast’s wind to face center field.'],
        links: [
            OPEN_METEO_CREDIT,
            { lead: 'Licensed under', link: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' },
        ],
    },
    { title: 'Parks', text: [PARK_FACTOR_SOURCE] },
    { title: 'Past results', text: [RETROSHEET_NOTICE, 'Player ids are from the Chadwick Baseball Bureau’s register.'] },
    {
        title: 'Disclaimer',
        text: [
            'Six Outs is for entertainment only, and is not betting advice. Its data can be late or wrong. It is not affiliated with or endorsed by Major League Baseball, any club or any sportsbook.',
        ],
    },
];

const PRIVACY: Section = {
    title: 'Privacy',
    text: [
        'Six Outs collects no data. It has no accounts, no analytics, no ads and no server.',
        'Your wagers and settings stay on this phone, outside its cloud backup. They leave it only when you export them.',
        'The app asks MLB and Open-Meteo for schedules, stats and ballpark weather. Like any website they see your IP address, but never your location or which games you bet. Apple or Google handles your subscription.',
    ],
};

const TERMS: Section = {
    title: 'Terms of use',
    text: [
        'Six Outs takes no bets and is offered as it is, for entertainment only. You must be of legal betting age where you live, and your bets are your own decision.',
        'Pro is charged to your store account. It renews each month or year at the price shown, unless you cancel at least 24 hours before the period ends. Plan changes, cancellations and refunds are handled by the store, under its terms.',
        'When Pro ends, your wagers stay on the phone. You can still read, export and clear them.',
    ],
};

export const TOPICS: Record<TopicName, { title: string; sections: Section[] }> = {
    score: { title: 'How the score works', sections: SCORE },
    responsible: { title: 'Responsible betting', sections: RESPONSIBLE },
    sources: { title: 'Data sources and disclaimer', sections: SOURCES },
    privacy: { title: 'Privacy and terms', sections: [PRIVACY, TERMS] },
    terms: { title: 'Terms', sections: [TERMS] },
};

export function isTopicName(name: string): name is TopicName {
    return Object.keys(TOPICS).includes(name);
}
