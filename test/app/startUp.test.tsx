import {addSampleShop} from '../../dev/samples/sampleShop';
import {openApp} from '../support/app';

function loadedPackages() {
  return Object.keys(require.cache).map(
    file => /node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(file)?.[1],
  );
}

it.each(['fontkit', 'xlsx', 'papaparse', '@cantoo/pdf-lib', 'jpeg-js'])(
  'does not load %s to show the queue',
  async name => {
    await openApp({seed: addSampleShop});

    expect(loadedPackages()).toContain('zustand');
    expect(loadedPackages()).not.toContain(name);
  },
);
