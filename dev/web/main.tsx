import {createRoot} from 'react-dom/client';
import {App} from '../../App';
import {createBrowserPlatform} from './createBrowserPlatform';
import {isStorageLocked} from './storage/storageLock';
import {trapDialogFocus} from './trapDialogFocus';

const secondTabNotice = document.getElementById('second-tab-notice')!;
secondTabNotice.hidden = !(await isStorageLocked());
const platform = await createBrowserPlatform();
secondTabNotice.remove();
document.addEventListener('keydown', trapDialogFocus, {capture: true});

createRoot(document.getElementById('root')!).render(
  <App platform={platform} />,
);
