import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Team } from '../../domain/teams';
import { readableOn } from '../../styles/contrast';
import { usePalette } from '../../styles/theme';
import { AppText } from './AppText';

interface Props {
    team: Team;
    large?: boolean;
    muted?: boolean;
}

export function ClubBadge({ team, large, muted }: Props): ReactNode {
    const palette = usePalette();
    const fill = (!muted && team.color) || palette.neutralFill;
    return (
        <View style={[styles.badge, large && styles.large, { backgroundColor: fill, borderColor: palette.line }]}>
            <AppText variant={large ? 'heading' : 'code'} maxFontSizeMultiplier={1.3} style={{ color: readableOn(fill) }}>
                {team.code}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { minWidth: 42, borderRadius: 7, borderWidth: 1, paddingHorizontal: 3, paddingVertical: 2, alignItems: 'center' },
    large: { minWidth: 56, borderRadius: 9, paddingVertical: 4 },
});
