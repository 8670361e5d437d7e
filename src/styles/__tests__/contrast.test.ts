import { TEAMS } from '../../domain/teams';
import { contrastRatio, readableOn } from '../contrast';
import { dayPalette, nightPalette, scoreboardPalette } from '../palette';

const WCAG_AA = 4.5;

const TEXT_ON_GROUND = [
    ...['text', 'dim', 'primary', 'gain', 'loss'].flatMap((text) => ['page', 'card', 'well'].map((ground) => [text, ground])),
    ...['strong', 'neutral', 'fade', 'notice'].flatMap((tone) => [`${tone}Fill`, 'well'].map((ground) => [`${tone}Text`, ground])),
    ['text', 'tint'],
    ['dim', 'mutedCard'],
    ['dim', 'neutralFill'],
    ['onPrimary', 'primary'],
    ['onLoss', 'loss'],
    ['onHeader', 'header'],
    ['onHeaderDim', 'header'],
];

it('measures the lightest grey that passes on white at 4.54', () => {
    expect(contrastRatio('#767676', '#ffffff')).toBeCloseTo(4.54, 2);
});

it.each(Object.entries({ dayPalette, nightPalette, scoreboardPalette }))('all text in %s meets WCAG AA', (_name, palette) => {
    expect(TEXT_ON_GROUND.filter(([text, ground]) => contrastRatio(palette[text], palette[ground]) < WCAG_AA)).toEqual([]);
});

it('every club’s code meets WCAG AA on its color', () => {
    expect(TEAMS.filter(({ color }) => contrastRatio(readableOn(color), color) < WCAG_AA)).toEqual([]);
});
