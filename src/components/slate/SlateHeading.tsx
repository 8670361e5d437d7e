import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Banner } from '../../domain/banner';
import { MIN_GAMES, MIN_INNINGS } from '../../domain/halfFigures';
import { areMostClubsUnproven, type Matchup } from '../../domain/matchup';
import type { SlateOrder } from '../../domain/slateOrder';
import { useChangePreferences } from '../../hooks/useChangePreferences';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsPro } from '../../state/entitlement/entitlementSlice';
import { GAP } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Chooser } from '../common/Chooser';
import { Notice } from '../common/Notice';
import { Row } from '../common/Row';
import { TextButton } from '../common/TextButton';
import { TopPlays } from './TopPlays';

const FREE_ORDERS = { time: 'By start time', score: 'By score' };
const PRO_ORDERS = { ...FREE_ORDERS, chance: 'By chance' };

const EARLY_SEASON =
    `League averages stand in until a club has played ${MIN_GAMES} regular-season games ` +
    `and a starter has pitched ${MIN_INNINGS} innings.`;

interface Props {
    matchups: Matchup[];
    banner: Banner;
    order: SlateOrder;
}

export function SlateHeading({ matchups, banner, order }: Props): ReactNode {
    const changePreferences = useChangePreferences();
    const isPro = useAppSelector(selectIsPro);
    return (
        <View style={styles.heading}>
            <TopPlays banner={banner} />
            {areMostClubsUnproven(matchups) && <Notice title="Why these scores are incomplete" lines={[EARLY_SEASON]} />}
            <Row justify="space-between" wrap>
                <AppText variant="heading" role="heading">
                    All games
                </AppText>
                <Chooser
                    title="Sort games"
                    labels={isPro ? PRO_ORDERS : FREE_ORDERS}
                    value={order}
                    onChange={(slateOrder) => changePreferences({ slateOrder })}
                    anchor={(label, open) => <TextButton inline icon="sort" label={label} onPress={open} />}
                />
            </Row>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { gap: GAP, paddingTop: GAP, paddingBottom: 8 },
});
