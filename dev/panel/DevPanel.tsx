import { type ReactNode, useState } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { scoreboardPalette } from '../../src/styles/palette';
import type { DevWorld } from '../devWorld';
import { controlsOf, type Relaunch } from './controls';

interface Props {
    world: DevWorld;
    relaunch: Relaunch;
}

/** A tab in the screen's right margin that opens the controls. */
export function DevPanel({ world, relaunch }: Props): ReactNode {
    const [isOpen, setIsOpen] = useState(false);
    const close = (): void => setIsOpen(false);

    if (!isOpen) {
        return (
            <Pressable role="button" aria-label="Dev panel" hitSlop={8} style={styles.tab} onPress={() => setIsOpen(true)}>
                <Text allowFontScaling={false} style={styles.tabText}>
                    {world.scene === 'live' ? 'Live feeds' : 'Sample days'}
                </Text>
            </Pressable>
        );
    }
    return (
        <Modal transparent onRequestClose={close}>
            <Pressable aria-label="Close the dev panel" style={styles.backdrop} onPress={close} />
            <View style={styles.sheet}>
                {Object.entries(controlsOf(world, relaunch)).map(([heading, controls]) => (
                    <View key={heading} style={styles.group}>
                        <Text style={styles.heading}>{heading}</Text>
                        {controls.map(({ label, isOn, press }) => (
                            <Pressable
                                key={label}
                                role="button"
                                style={[styles.control, isOn && styles.controlOn]}
                                onPress={() => {
                                    close();
                                    press();
                                }}
                            >
                                <Text style={isOn ? styles.labelOn : styles.label}>{label}</Text>
                            </Pressable>
                        ))}
                    </View>
                ))}
            </View>
        </Modal>
    );
}

const { page, well, text, dim, primary, onPrimary, backdrop } = scoreboardPalette;

const styles = StyleSheet.create({
    tab: {
        position: 'absolute',
        right: 0,
        top: '45%',
        width: 14,
        height: 84,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderTopLeftRadius: 6,
        borderBottomLeftRadius: 6,
        backgroundColor: primary,
    },
    tabText: { width: 84, textAlign: 'center', fontSize: 10, color: onPrimary, transform: [{ rotate: '-90deg' }] },
    backdrop: { flex: 1, backgroundColor: backdrop },
    sheet: { padding: 16, paddingBottom: 48, gap: 16, backgroundColor: page },
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    heading: { width: '100%', color: dim },
    control: { padding: 12, borderRadius: 8, backgroundColor: well },
    controlOn: { backgroundColor: primary },
    label: { color: text },
    labelOn: { color: onPrimary },
});
