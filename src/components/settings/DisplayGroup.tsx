import type { ReactNode } from 'react';
import { useChangePreferences } from '../../hooks/useChangePreferences';
import { useAppSelector } from '../../hooks/useStore';
import { selectAppearance, selectOddsFormat, selectUnits } from '../../state/preferences/preferencesSlice';
import type { ChoiceProps } from '../common/choice';
import { Chooser } from '../common/Chooser';
import type { GlyphName } from '../common/Glyph';
import { MenuLine } from '../common/MenuLine';
import { MenuGroup } from './MenuGroup';

function ChoiceLine<Value extends string>({ icon, ...choice }: ChoiceProps<Value> & { icon: GlyphName }): ReactNode {
    return (
        <Chooser {...choice} anchor={(label, open) => <MenuLine icon={icon} label={choice.title} value={label} onPress={open} />} />
    );
}

export function DisplayGroup(): ReactNode {
    const change = useChangePreferences();
    return (
        <MenuGroup title="Display">
            <ChoiceLine
                icon="percent-outline"
                title="Odds format"
                labels={{ american: 'American', decimal: 'Decimal' }}
                value={useAppSelector(selectOddsFormat)}
                onChange={(oddsFormat) => change({ oddsFormat })}
            />
            <ChoiceLine
                icon="thermometer"
                title="Units"
                labels={{ imperial: '°F, mph', metric: '°C, km/h' }}
                value={useAppSelector(selectUnits)}
                onChange={(units) => change({ units })}
            />
            <ChoiceLine
                icon="theme-light-dark"
                title="Appearance"
                labels={{ system: 'System', light: 'Light', dark: 'Dark' }}
                value={useAppSelector(selectAppearance)}
                onChange={(appearance) => change({ appearance })}
            />
        </MenuGroup>
    );
}
