import {runUntilShutdown} from './runUntilShutdown';
import {parseSettings} from './settings/settings';
import {startServer} from './startServer';

runUntilShutdown(() => startServer(parseSettings(process.env)));
