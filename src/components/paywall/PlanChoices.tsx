import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { annualSaving, type Plan, type PlanId } from '../../domain/entitlement';
import { CARD_RADIUS, GAP } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { AppText, Caption } from '../common/AppText';
import { RadioMark } from '../common/Chooser';
import { Row } from '../common/Row';
import { Tappable } from '../common/Tappable';

type Plans = Record<PlanId, Plan>;

interface Props {
    plans: Plans;
    chosen: PlanId;
    onChoose: (plan: PlanId) => void;
}

export const PLAN_NAMES: Record<PlanId, string> = { annual: 'Annual', monthly: 'Monthly' };

const PLAN_ORDER: PlanId[] = ['annual', 'monthly'];

export function priceText(plan: PlanId, plans: Plans): string {
    return `${plans[plan].price} a ${plan === 'annual' ? 'year' : 'month'}`;
}

function sellingPoint(plan: PlanId, plans: Plans): string {
    if (plan === 'monthly') return 'Pay as you go';
    const saving = annualSaving(plans);
    return saving > 0 ? `Save ${saving}%` : 'Pay once a year';
}

export function PlanChoices({ plans, chosen, onChoose }: Props): ReactNode {
    const { well, primary, line } = usePalette();
    return (
        <View role="radiogroup" style={styles.plans}>
            {PLAN_ORDER.map((plan) => (
                <Tappable
                    key={plan}
                    role="radio"
                    aria-checked={plan === chosen}
                    onPress={() => onChoose(plan)}
                    style={[styles.plan, { backgroundColor: well, borderColor: plan === chosen ? primary : line }]}
                >
                    <Row gap={GAP}>
                        <RadioMark checked={plan === chosen} />
                        <Row justify="space-between" wrap style={styles.words}>
                            <View>
                                <AppText bold>{PLAN_NAMES[plan]}</AppText>
                                <Caption>{sellingPoint(plan, plans)}</Caption>
                            </View>
                            <AppText variant="title">{priceText(plan, plans)}</AppText>
                        </Row>
                    </Row>
                </Tappable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    plans: { gap: GAP },
    plan: { borderRadius: CARD_RADIUS, borderWidth: 2, paddingHorizontal: 14, paddingVertical: 10 },
    words: { flex: 1 },
});
