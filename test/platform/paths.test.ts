import {isInside, toFileUri, toPath} from '@/platform/files/paths';

it('escapes a name so that a URL parser sees the whole path', () => {
  expect(toFileUri('/cache/50% off #2?.pdf')).toBe(
    'file:///cache/50%25%20off%20%232%3F.pdf',
  );
});

it.each(['/cache/पर्ची backup.json', '/cache/50% off #2?.pdf'])(
  'turns %s into a URI and back',
  path => {
    expect(toPath(toFileUri(path))).toBe(path);
  },
);

it.each([
  ['/data/cache', '/data/cache/scan.jpg'],
  ['/private/var/app/tmp/', '/var/app/tmp/scan.jpg'],
  ['/var/app/tmp/', '/private/var/app/tmp/Inbox/orders.csv'],
])('finds that %s holds %s', (folder, path) => {
  expect(isInside(folder, path)).toBe(true);
});

it.each([
  '/data/cache',
  '/data/cache/',
  '/data/cache2/scan.jpg',
  '/data/cache/../databases/parchi',
  '/storage/emulated/0/DCIM/photo.jpg',
  'content://data/cache/7',
])('finds that /data/cache does not hold %s', path => {
  expect(isInside('/data/cache', path)).toBe(false);
});
