import { type ReactNode, useEffect, useState } from 'react';
import { Fill } from '../src/components/common/Row';
import { Root } from '../src/Root';
import type { Services } from '../src/services/services';
import { DevWorld, type Scene } from './devWorld';
import { DevPanel } from './panel/DevPanel';

const world = new DevWorld();

export function DevApp(): ReactNode {
    const [launch, setLaunch] = useState<{ count: number; services: Services }>();

    async function relaunch(scene: Scene): Promise<void> {
        const services = await world.launch(scene);
        setLaunch((last) => ({ count: (last?.count ?? 0) + 1, services }));
    }

    useEffect(() => void world.launch(world.scene).then((services) => setLaunch({ count: 0, services })), []);

    return (
        <Fill>
            {launch && <Root key={launch.count} services={launch.services} />}
            <DevPanel world={world} relaunch={relaunch} />
        </Fill>
    );
}
