const en = {
  title: 'Shared location',
  whose: 'Whose location is {{point}}? Their map QR will lead to that spot.',
  attached: 'Location added for {{name}}',
  unusableTitle: 'This location cannot be used',
  noAddressTitle: 'No address to add it to',
  noAddressText:
    'Add the customer’s address first. The location will wait here.',
};

const hi: typeof en = {
  title: 'भेजी गई लोकेशन',
  whose: '{{point}} किसकी लोकेशन है? उनका मैप QR इसी जगह ले जाएगा।',
  attached: '{{name}} की लोकेशन जुड़ गई',
  unusableTitle: 'यह लोकेशन काम नहीं आएगी',
  noAddressTitle: 'लिस्ट में कोई पता नहीं है',
  noAddressText: 'पहले ग्राहक का पता जोड़ें। तब तक लोकेशन यहीं रहेगी।',
};

export const share = {en, hi};
