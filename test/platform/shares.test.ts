import {createHoldingInbox} from '@/platform/share/holdingInbox';
import {toShares} from '@/platform/share/toShares';

const NOTHING = {text: null, weblink: null, contentUri: null};

describe('a shared item', () => {
  it('is a message when it holds text', () => {
    expect(toShares([{...NOTHING, text: 'Ravi\nPune'}])).toEqual([
      {kind: 'text', text: 'Ravi\nPune'},
    ]);
  });

  it('is still a whole message when it starts with a link', () => {
    const text = 'https://maps.google.com/?q=18.5204,73.8567\nRavi Kumar';
    expect(toShares([{...NOTHING, weblink: text}])).toEqual([
      {kind: 'text', text},
    ]);
  });

  it('is an image, read in place, when it is a file that another app lends', () => {
    const contentUri = 'content://media/external/images/7';
    expect(toShares([{...NOTHING, contentUri}])).toEqual([
      {kind: 'image', imagePath: contentUri},
    ]);
  });

  it.each([
    {text: ' \n'},
    {contentUri: 'file:///data/user/0/com.parchi/cache/a.jpg'},
    {contentUri: 'https://example.com/a.jpg'},
    {},
  ])('is dropped when it is %j', item => {
    expect(toShares([{...NOTHING, ...item}])).toEqual([]);
  });
});

describe('the inbox', () => {
  const first = {kind: 'text', text: 'first'} as const;
  const second = {kind: 'text', text: 'second'} as const;

  it('delivers the share that opened the app, then later ones', () => {
    const inbox = createHoldingInbox();
    const onShare = jest.fn();
    inbox.receive([first]);
    inbox.listen(onShare);
    inbox.receive([second]);
    expect(onShare.mock.calls).toEqual([[first], [second]]);
  });

  it('gives a new listener only what came after the last one stopped', () => {
    const inbox = createHoldingInbox();
    const [earlier, later] = [jest.fn(), jest.fn()];
    const stop = inbox.listen(earlier);
    inbox.receive([first]);
    stop();
    inbox.receive([second]);
    inbox.listen(later);
    expect(earlier.mock.calls).toEqual([[first]]);
    expect(later.mock.calls).toEqual([[second]]);
  });
});
