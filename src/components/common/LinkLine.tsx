import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useOpenLink } from '../../hooks/useOpenLink';
import { type AppTextProps, Caption } from './AppText';
import { Tappable } from './Tappable';

export interface LinkLineProps extends Pick<AppTextProps, 'align' | 'variant'> {
    lead: string;
    link: string;
    url: string;
}

/** Small print that ends in a link. The whole line takes the tap, since the link alone is too small for a thumb. */
export function LinkLine({ lead, link, url, align, variant = 'small' }: LinkLineProps): ReactNode {
    const openLink = useOpenLink();
    return (
        <Tappable role="link" onPress={() => openLink(url)} style={styles.line}>
            <Caption variant={variant} align={align}>
                {lead}{' '}
                <Caption variant={variant} style={styles.link}>
                    {link}
                </Caption>
            </Caption>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    line: { paddingVertical: 12 },
    link: { textDecorationLine: 'underline' },
});
