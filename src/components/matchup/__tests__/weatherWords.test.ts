import { windPathText } from '../weatherWords';

it.each([
    [0, 'to center field'],
    [30, 'to right field'],
    [90, 'left to right'],
    [150, 'from left field'],
    [180, 'from center field'],
    [210, 'from right field'],
    [270, 'right to left'],
    [330, 'to left field'],
])('names a wind blowing %i° from center field', (fieldAngle, text) => {
    expect(windPathText({ fieldAngle, speedKph: 10 })).toBe(text);
});
