import {
  attributesOf,
  findAll,
  readManifest,
  readText,
} from '../support/nativeFiles';

const manifest = readManifest('main');
const [activity] = attributesOf(manifest, 'activity');

function methodOfActivity(name: string): string | undefined {
  return readText('android/app/src/main/java/com/parchi/MainActivity.kt')
    .split(' fun ')
    .find(method => method.startsWith(`${name}(`));
}

it('is offered text and images that other apps share', () => {
  const sharedTypes = findAll(manifest, 'intent-filter')
    .filter(
      filter =>
        attributesOf(filter, 'action')[0].name === 'android.intent.action.SEND',
    )
    .flatMap(filter => attributesOf(filter, 'data'));
  expect(sharedTypes).toEqual([
    {mimeType: 'text/plain'},
    {mimeType: 'image/*'},
  ]);
});

it('takes a share into the app that is already open', () => {
  expect(activity.launchMode).toBe('singleTask');
  expect(methodOfActivity('onNewIntent')).toContain('setIntent(intent)');
});

it('forgets an old share when it is opened from Recents', () => {
  expect(methodOfActivity('onCreate')).toContain('wasOpenedFromRecents()');
});

it('lets react-native-screens discard restored screens', () => {
  expect(methodOfActivity('onCreate')).toContain('RNScreensFragmentFactory()');
});

it('draws edge to edge and is told of the keyboard', () => {
  expect(readText('android/gradle.properties')).toContain(
    'edgeToEdgeEnabled=true',
  );
  expect(activity.windowSoftInputMode).toBe('adjustResize');
});
