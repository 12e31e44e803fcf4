import {useState, type ReactNode} from 'react';
import {useStore} from 'zustand';
import type {PermissionName} from '@/shared/device/permissions';
import {SAMPLE_IMAGES} from '../../samples/sampleImages';
import type {StandIns} from '../../standIns/standIns';
import {Checkbox} from './Checkbox';

const FIRST_MESSAGE =
  'Ravi Kumar\nFlat 2, MG Road\nPune 411001\n98765 43210\n18.5204,73.8567';

export function CaptureSection({device}: {device: StandIns}): ReactNode {
  const {capture, shareInbox} = device;
  const image = useStore(capture, state => state.image ?? '');
  const [text, setText] = useState(FIRST_MESSAGE);

  function deny(name: PermissionName, isDenied: boolean): void {
    capture.setState(({denied}) => ({denied: {...denied, [name]: isDenied}}));
    // A phone's permissions change in its settings, from which the app comes back.
    document.dispatchEvent(new Event('visibilitychange'));
  }

  return (
    <section>
      <h2>Share, camera and contacts</h2>
      <textarea
        aria-label="Text to share"
        rows={5}
        value={text}
        onChange={event => setText(event.target.value)}
      />
      <button onClick={() => shareInbox.receive([{kind: 'text', text}])}>
        Share this text
      </button>
      <label>
        The camera and gallery show{' '}
        <select
          value={image}
          onChange={event => capture.setState({image: event.target.value})}>
          {Object.keys(SAMPLE_IMAGES).map(name => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      <button
        onClick={() => shareInbox.receive([{kind: 'image', imagePath: image}])}>
        Share that image
      </button>
      <Checkbox
        label="Camera permission denied"
        onChange={isDenied => deny('camera', isDenied)}
      />
      <Checkbox
        label="Contacts permission denied"
        onChange={isDenied => deny('contacts', isDenied)}
      />
      <Checkbox
        label="The phone has no camera"
        onChange={hasNone => capture.setState({hasCamera: !hasNone})}
      />
    </section>
  );
}
