/** The words that head a label, by what the answer to it is. */
export const LABELS = [
  [
    'name',
    `name, naam, nam, nme, narne, naav, majhe nav, maze nav, en peru, naa peru, peyar, hesaru
    contact person, contact name, नाम, नाव, பெயர், పేరు, ಹೆಸರು, പേര്, નામ, ਨਾਮ, নাম`,
  ],
  ['surname', 'surname, last name, middle name, उपनाम, सरनेम'],
  [
    'address',
    `address, addres, adress, adres, addess, addr, addrs, addrss, adrs, adrress, addresss, edress, add, pata, ptaa, contact address
    house address, shop address, ghar ka pata, thikana, sarnamu, vilasam, mugavari, chirunama, पता, पत्ता, एड्रेस, घर का पता
    முகவரி, చిరునామా, ವಿಳಾಸ, വിലാസം, સરનામું, ਪਤਾ, ঠিকানা`,
  ],
  [
    'pin',
    `pin, pincode, pincod, pinno, pinkod, picode, zip, zipcode, postcode, post code, postal code
    p i n, pinecode, pinkode, pencode, pen code, pine code, p code, pcode, postal pin
    area code, area pin, area pincode, city pin, पिन, पिनकोड, பின், పిన్, ಪಿನ್, പിൻ, પિન, ਪਿੰਨ, পিন`,
  ],
  [
    'phone',
    `phone, ph, phn, phno, phon, fon, fone, mobile, mob, mobil, moblie, mobno, mbl, mb, mo, m no, cell
    mobail, mobaile, mobl, moble, moblile, phne, phome, contect, contct, cntct, sampark
    tel, telephone, landline, fax, contact, cont, call, calling, whatsapp, whats app, watsapp, whatsap, wa, wa me, wp
    my number, my no, her number, his number, alternate number, alternate no, alt no, mera number, मेरा नंबर
    मोबाइल, मोबाईल, मोबा, मोब, मो, फोन, संपर्क, सम्पर्क, दूरभाष, व्हाट्सएप, व्हाट्सऐप
    போன், செல், கைபேசி, ఫోన్, సెల్, ಫೋನ್, ಮೊಬೈಲ್, ഫോൺ, ફોન, મો, મોબાઇલ, ਫੋਨ, ਮੋਬਾਈਲ, ফোন, মোবাইল, ଫୋନ`,
  ],
  [
    'city',
    'city, town, village city, village town, place, shahar, shehar, sheher, sahar, sehar, seher, शहर, सिटी',
  ],
  ['state', 'state, rajya, province, राज्य, स्टेट'],
  ['landmark', 'landmark, land mark, lm, lmark, लैंडमार्क, पहचान'],
  // A part of the address that reads well without its label.
  [
    'part',
    `street, road, area, locality, colony, building, apartment, society, location, house name, इलाका, क्षेत्र`,
  ],
  // The receiver, unless a person is named too.
  ['firm', 'company, firm, business, shop name, store name'],
  // A part of the address whose label is printed with it.
  [
    'printed',
    `name plate, name board, house, flat, door, plot, village, post, post office, police station, tehsil, taluk, mandal, district, dist
    father, fathers, husband, husbands, mother, mothers, guardian, pita, pati
    मकान, ग्राम, गांव, पोस्ट, तहसील, जिला, पिता, पति`,
  ],
  [
    'to',
    `to, ship to, deliver to, delivery to, send to, consignee, recipient, receiver, reciever
    सेवा में, प्रति, प्राप्तकर्ता, पाने वाला`,
  ],
  [
    'from',
    `from, frm, sender, senders, sent by, sold by, shipped by, seller, consignor, return address, return to
    bill to, billed to, billing address, billing name, ordered by
    प्रेषक, भेजने वाला, भेजने वाले`,
  ],
  // Nothing that belongs on a label.
  [
    'other',
    `email, e mail, mail, gmail, instagram, insta, ig, facebook, order, product, products, item, items
    size, colour, color, qty, quantity, design, fabric, model, flavour, weight, price, amount, total
    gpay, paytm, upi, account, account holder, timing, timings, website, dimensions
    payment, mode, date, note, notes, remark, remarks, message, instructions, country, gender, age
    ईमेल, सामान, साइज, रंग, मात्रा, भुगतान, पेमेंट, नोट, देश`,
  ],
] as const;

export type LabelKind = (typeof LABELS)[number][0];

/** Words that may stand around the head of a label: "Your full name", "Mobile no". */
export const LABEL_QUALIFIERS = `
  full complete proper correct exact first your ur my her his our customer customers buyer buyers
  receivers recipients delivery shipping billing postal mailing courier permanent present current
  residential home office new alternate alternative alt another other second secondary primary
  nearest nearby active valid no nos number numbers num nmbr code kod id line details with and or of
  is if any optional mera meri apna aapka pura poora ka hai nambar namber numbar nomber kode cod
  ut client party amar maru hamara
  पूरा मेरा आपका अपना ग्राहक का है नं न क्र नंबर नम्बर कोड सहित वैकल्पिक दूसरा नजदीकी डिलीवरी
`;
