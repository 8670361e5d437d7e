import type { ReactNode } from 'react';
import { openPaywall } from '../../utils/navigation';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Panel } from './Panel';
import { Row } from './Row';

interface Props {
    title: string;
    points: string[];
    action: string;
}

export function ProLock({ title, points, action }: Props): ReactNode {
    return (
        <Panel>
            <Row>
                <Glyph name="lock-outline" color="text" />
                <AppText variant="heading" role="heading">
                    {title}
                </AppText>
            </Row>
            {points.map((point) => (
                <Row key={point}>
                    <Glyph name="check" color="gain" />
                    <AppText>{point}</AppText>
                </Row>
            ))}
            <ActionButton label={action} onPress={openPaywall} />
        </Panel>
    );
}
