import type {ImportField} from '@/entities/column-mapping/model/columnMapping';

function words(list: string): ReadonlySet<string> {
  return new Set(list.split(/\s+/));
}

/**
 * What a header can be about. Where it names several things, as in "Shipping
 * Address Postcode", the first here that suits the cells wins. Two words that
 * belong together are written as one: "postal code" is `postalcode`.
 */
export const TOPIC_WORDS: [ImportField, ReadonlySet<string>][] = [
  [
    'lat',
    words(
      'lat latitude latlng latlong coordinates gps map maps location लोकेशन अक्षांश',
    ),
  ],
  ['lng', words('lng lon long longitude देशांतर')],
  [
    'pin',
    words(
      'pin pincode postcode postalcode postalindex zip zipcode पिन पिनकोड डाककोड',
    ),
  ],
  [
    'phone',
    words(`phone ph phn fone mobile mob mo mno mbl cell tel telephone landline
      contact whatsapp calling फोन मोबाइल मोबाईल मो संपर्क सम्पर्क दूरभाष
      व्हाट्सएप`),
  ],
  ['state', words('state province region rajya राज्य प्रदेश')],
  [
    'city',
    words(
      'city town place district dist distt shahar jila zila शहर नगर जिला जिल्हा जनपद स्थान',
    ),
  ],
  [
    'company',
    words(
      'company firm organization organisation shopname businessname कंपनी फर्म दुकान',
    ),
  ],
  [
    'name',
    words(
      'name names naam nam surname fname lname person attention नाम नाव उपनाम',
    ),
  ],
  [
    'line',
    words(`address addresses addr add adrs addrs line street road lane house hno
      flat door plot floor building apartment society colony sector area
      locality landmark village vill gaon mohalla post postoffice po pobox taluk
      taluka nagar gali marg layout block ward makan gram panchayat dakghar
      thana tahsil suburb neighbourhood sublocality subdistrict ilaka apt suite
      lm tq tal teh near nearby policestation tehsil mandal careof pata पता
      पत्ता एड्रेस मकान गली मोहल्ला कॉलोनी गांव गाँव गाव ग्राम पोस्ट डाकघर तहसील
      तालुका लैंडमार्क`),
  ],
  [
    'codAmount',
    words(`cod vpp collect collectible collectable outstanding balance bal due
      pending remaining topay baki baaki bakaya बाकी बकाया`),
  ],
  [
    'advance',
    words('advance adv deposit paid received recd rcvd jama एडवांस जमा'),
  ],
  [
    'total',
    words(`total tot totalcost amount amt value price payable rs rupees paisa
      paise rakam kul रकम राशि कुल कीमत पैसे`),
  ],
  ['payment', words('payment pay topay financial cod prepaid paid भुगतान पेमेंट')],
  ['orderRef', words('order invoice billno ref reference ऑर्डर आर्डर')],
];

/** Whose details a column holds. The first that a header names counts. */
export const PARTY_WORDS = [
  [
    'sender',
    words(`sender from shipper consignor consigner origin pickup return rto
      seller reseller vendor supplier merchant warehouse soldby our agent driver
      staff manager rider boy executive deliveryman deliveryperson
      deliverypartner salesperson salesman प्रेषक भेजने भेजनेवाले विक्रेता`),
  ],
  ['billing', words('billing bill billed बिलिंग')],
  [
    'alternate',
    words(`alternate alternative alt other secondary business work office
      permanent old previous emergency ref reference वैकल्पिक दूसरा स्थायी स्थाई
      पुराना`),
  ],
  [
    'receiver',
    words(`shipping ship to delivery deliver receiver recipient consignee
      addressee their destination dest drop प्राप्तकर्ता पाने पानेवाले डिलीवरी`),
  ],
  ['buyer', words('buyer purchaser employee खरीदार')],
  ['customer', words('customer cust client party ms grahak ग्राहक कस्टमर पार्टी')],
] as const;

/** A header with one of these is about something else: "Email address". */
export const OTHER_THINGS = words(`email mail ip web website instagram insta
  facebook username product item items lineitem lineno linenumber linetotal
  supply sku hsn design saree brand file date day days time label tax gst gstin
  kyc country method status flag instruction instructions discount coupon refund
  refunded subtotal charge charges fee unit pcs pieces stock wallet addon addons
  codextra postage packing weight grams insurance declared quantity qty bank
  account transaction tracking awb father husband mother phonetic yomi prefix
  suffix nickname same verified ईमेल सामान पिता पति तारीख दिनांक`);

/** Words that set a column apart from others on its topic. */
export const MARKS = {
  firstName: words('first given fname पहला'),
  middleName: words('middle additional'),
  lastName: words('last family surname lname उपनाम'),
  wholeAddress: words(
    'address addresses addr add adrs addrs street pata पता पत्ता एड्रेस',
  ),
  formatted: words('formatted'),
  identifier: words('id code'),
  district: words('district dist distt jila zila जिला जिल्हा जनपद'),
  mobile: words('mobile mob mo mbl cell मोबाइल मोबाईल मो'),
  employer: words('organization organisation'),
  courier: words('courier carrier transport transporter logistics partner'),
  cod: words('cod vpp collect collectible collectable'),
  wholeOrder: words('order grand outstanding'),
  sum: words('total totalcost payable net final invoice kul कुल'),
  price: words('price कीमत'),
  quantity: words('quantity qty pcs मात्रा'),
};

/** A header of only these may hold a courier, a day, a docket or an address. */
export const CARRIAGE_WORDS = words(
  'delivery shipping destination dest drop no number डिलीवरी',
);

/** These add nothing to a header, and take nothing from it. */
export const FILLERS =
  words(`no num number nos id code line full complete detail details info your
  you the of and or s please enter what is type mode title option optional
  required primary default home postal mailing residential contd gross inv send
  kitna kitne current present correspondence communication वर्तमान extended
  nearest digit sale sales already shipped inr in be ka नंबर नम्बर नं न संख्या
  कोड पूरा का के की आपका वाले वाला और व`);

/** Words that get misspelt, and have no everyday neighbour one slip away. */
export const OFTEN_MISSPELT = words(`name address mobile phone contact whatsapp
  pincode city state district landmark village customer receiver recipient
  consignee sender shipping billing delivery amount payment number order मोबाइल
  पिनकोड व्हाट्सएप`);
