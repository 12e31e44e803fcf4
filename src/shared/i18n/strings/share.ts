const en = {
  title: 'Shared location',
  whose: 'Whose location is {{point}}? Their map QR will lead to that spot.',
  attached: 'Location added for {{name}}',
  openAddress: 'The address that you have open',
  attachedToOpen: 'Location added to this address',
  replaceTitle: 'Replace the location?',
  replaceMessage: '{{name}} already has a location pin.',
  replace: 'Replace',
  unusableTitle: 'This location cannot be used',
  noAddressTitle: 'No address to add it to',
  noAddressText:
    'Add the customer’s address first. The location will wait here.',
};

const hi: typeof en = {
  title: 'भेजी गई लोकेशन',
  whose: '{{point}} किसकी लोकेशन है? उनका मैप QR इसी जगह ले जाएगा।',
  attached: '{{name}} की लोकेशन जुड़ गई',
  openAddress: 'जो पता अभी खुला है',
  attachedToOpen: 'लोकेशन इस पते में जुड़ गई',
  replaceTitle: 'लोकेशन बदल दें?',
  replaceMessage: '{{name}} की एक लोकेशन पहले से जुड़ी है।',
  replace: 'बदल दें',
  unusableTitle: 'यह लोकेशन काम नहीं आएगी',
  noAddressTitle: 'लिस्ट में कोई पता नहीं है',
  noAddressText: 'पहले ग्राहक का पता जोड़ें। तब तक लोकेशन यहीं रहेगी।',
};

export const share = {en, hi};
