import type { ReactNode } from 'react';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsPro } from '../../state/entitlement/entitlementSlice';
import { selectHasDamage } from '../../state/wagers/ledgerSlice';
import { openPaywall } from '../../utils/navigation';
import { Notice } from '../common/Notice';
import { TextButton } from '../common/TextButton';

export function DamageNotice(): ReactNode {
    if (!useAppSelector(selectHasDamage)) return null;
    const lines = ['It is kept on the phone, and left out of the list, the totals and exports.'];
    return <Notice icon="alert-outline" title="Part of your log is damaged" lines={lines} />;
}

export function LapsedNotice(): ReactNode {
    if (useAppSelector(selectIsPro)) return null;
    return (
        <Notice
            icon="lock-outline"
            title="Your log is read-only"
            lines={['Pro has ended. Your wagers still settle, and you can export them.']}
        >
            <TextButton inline label="Renew Pro ›" color="noticeText" onPress={openPaywall} />
        </Notice>
    );
}
