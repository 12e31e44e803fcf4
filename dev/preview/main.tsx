import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createRoot} from 'react-dom/client';
import {App} from '@/app/App';
import {bundledPinDirectory} from '@/entities/address/model/bundledPinDirectory';
import {createRepository} from '@/platform/repository';
import {createStandIns} from '../standIns/standIns';
import {
  browserClipboard,
  browserFilePicker,
  browserFontSource,
} from './browserDevice';
import {Panel} from './panel/Panel';
import {reloadOnEdit} from './reloadOnEdit';

function elementById(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) {
    throw new Error(`index.html has no #${id}`);
  }
  return element;
}

// The phone's own storage adapter works here too: its library uses IndexedDB.
const device = createStandIns({
  repository: createRepository(createAsyncStorage('parchi-preview')),
  fontSource: browserFontSource,
  clipboard: browserClipboard,
  filePicker: browserFilePicker,
});

createRoot(elementById('phone')).render(
  <App device={device} pins={bundledPinDirectory} />,
);
createRoot(elementById('panel')).render(<Panel device={device} />);
reloadOnEdit();
