/** Words that a number follows: "Flat 2", "Sector 15". */
export const NUMBERED_WORDS = `
  flat flt plot house hno hn dno fno door room shop office unit qr qtr qtrs quarter no nos number num
  survey sy khasra gat gut cts holding premises site sector sec sect phase block blk pocket pkt wing
  tower ward gali lane street villa bungalow floor flr cabin booth stall scheme pillar
  mig hig lig ews sco scf tc makan makaan kothi nambar namber numbar nomber numbr nmbr
  मकान फ्लैट प्लॉट प्लाट दुकान कमरा क्वार्टर नं नंबर नम्बर न संख्या क्रमांक सेक्टर फेज ब्लॉक वार्ड गली
  खसरा कोठी हाउस
  ਮਕਾਨ ਗਲੀ எண்
`;

/** Terms that open an address, so that no house or village is named before them. */
export const OPENING_TERMS = `
  h no, hno, house no, d no, dno, door, plot no, qr, qtr, makan, vill, vpo, मकान
`;

/** Words that a landmark follows. */
export const LANDMARK_WORDS = `
  near nr nearby opp opposite behind beside besides above adjacent adj next infront front backside
  inside off facing towards landmark beneath underneath oppo opposit oposite behin bhind neer
  निकट नजदीक नियर समीप
`;

/** Words that the name of a village, a post office or a district follows. */
export const POSTAL_WORDS = `
  village vill vil vlg vpo gram gaon gaanv pind dakkhana dakghar mauza mouza mukam post po ps thana
  via tehsil tahsil teh taluk taluka taluq tal tq tk district dist distt disst dt jila jilla zila
  zilla mohalla moh mu ta
  ग्राम गांव गाव मुकाम मु पोस्ट पो डाकघर डाकखाना थाना वाया तहसील तह तालुका ता प्रखंड जिला जिल्हा जि
  जनपद मोहल्ला
  கிராமம் அஞ்சல் மாவட்டம் గ్రామం మండలం జిల్లా ಗ್ರಾಮ ತಾಲ್ಲೂಕು ಜಿಲ್ಲೆ ജില്ല গ্রাম পোস্ট থানা জেলা ગામ
  તાલુકો જિલ્લો ਪਿੰਡ ਡਾਕਖਾਨਾ ਤਹਿਸੀਲ ਜ਼ਿਲ੍ਹਾ ଗ୍ରାମ ପୋଷ୍ଟ ଜିଲ୍ଲା
`;

/** Words that end the name of a house or a building. */
export const BUILDING_WORDS = `
  apartment apartments apt apts appt appts appartment appartments flats building bldg complex plaza
  towers heights residency residence residences homes home villas mansion manor palace arcade chambers
  centre center mall chawl quarters hostel pg lodge cottage cottages casa dale sankul niwas nivas
  nilaya nilayam bhavan bhawan bhavanam sadan sadanam kutir illam veedu manzil dham
  अपार्टमेंट बिल्डिंग टावर भवन निवास सदन मंजिल இல்லம் నిలయం ನಿಲಯ വീട് ഹൗസ് ഭവൻ നിവാസ്
`;

/** Words that end the name of a house, as in "Sai Kripa", but may begin that of a person. */
export const HOUSE_NAME_WORDS = `
  kripa krupa kunj niketan कृपा कुंज निकेतन
`;

/** Builders, and the words that they like to name their buildings with. */
export const BUILDERS_WORDS = `
  prestige brigade sobha godrej dlf hiranandani lodha salarpuria supertech omaxe unitech kalpataru
  casagrand mahagun rustomjee provident
  greens meadows woods hills hill valley view vista paradise acres county terrace regency elite pride
  springs orchid orchard grand imperial majestic platinum sunshine sunrise skyline horizon galaxy palm
  palms riverside lakeside hillside sea breeze nest abode haven habitat heritage harmony ridge grove
`;

/** Words that end the name of a road, an area or a landmark. */
export const AREA_WORDS = `
  road rd marg path salai theru veedhi sarani highway hwy bypass expressway avenue boulevard drive cross
  main circle chowk chauraha chouraha tiraha square junction jn naka phata mod crossing corner flyover
  bridge gate line lines feet ft kucha katra leirak
  nagar ngr colony society soc socy chs chsl op operative cooperative housing residential commercial
  layout enclave vihar puram extension extn ext stage town township city area estate estates park garden
  gardens bagh baug ganj gunj bazar bazaar market mandi peth peta pura para pada wadi basti tola khand
  bairo vaddo waddo wado veng leikai pol falia faliya agraharam thottam ncr
  camp cantt cantonment compound campus industrial midc gidc tech techpark infotech
  lake river canal beach island port fort farm farms field fields
  temple mandir masjid mosque church convent gurudwara gurdwara dargah kovil koil ashram school college
  university vidyalaya institute department dept faculty section branch hall lab canteen library mess
  girls boys ladies gents hospital clinic bank atm hotel dhaba restaurant cinema theatre talkies court
  station stn stand stop depot metro railway bus airport pump tank tanki ground maidan stadium club
  police panchayat factory mill east west north south upper lower basement paas samne saamne peeche piche
  रोड मार्ग पथ सड़क चौक चौराहा चौराहे तिराहा मोड़ गेट नगर कॉलोनी कालोनी सोसाइटी सोसायटी विहार पुरम एन्क्लेव
  बाग गंज बाजार मार्केट मंडी पेठ पुरा बस्ती टोला खंड पार्क टाउन लाइंस लाइन मंदिर मस्जिद गुरुद्वारा स्कूल
  विद्यालय कॉलेज अस्पताल हॉस्पिटल बैंक होटल स्टेशन स्टैंड बस टंकी पंप पास सामने पीछे बगल ढाणी
  தெரு சாலை ரோடு நகர் காலனி கோவில் அருகில் వీధి రోడ్ రోడ్డు నగర్ కాలనీ దగ్గర
  ರಸ್ತೆ ಬೀದಿ ನಗರ ಬಡಾವಣೆ ಹತ್ತಿರ റോഡ് നഗർ സമീപം
  রোড সরণি লেন পাড়া নগর কলোনি বাজার સોસાયટી રોડ શેરી નગર પાર્ક પાસે ਰੋਡ ਨਗਰ ਕਲੋਨੀ ରୋଡ ନଗର ସାହି
`;

/** Jobs, which belong in the address lines and are nobody's name. */
export const JOB_WORDS = `
  manager principal director officer secretary incharge consultant physician surgeon designer architect
  engineer accountant chartered executive founder ceo chairman sales marketing interior
`;

/** Endings that make a word a place, and that people's names do not have. */
export const PLACE_ENDINGS = `
  nagar nagara puram pur pura abad ganj gunj halli pally palayam palya pakkam bakkam pettai peta pet
  wadi vadi gaon guda bagh baug garh peth colony vihar bhavan bhawan nilayam sadan kulam sandra
  purayil purackal parambil veettil veetil
  नगर पुरम पुर पुरा ाबाद गंज वाडी गांव बाग गढ
  நகர் புரம் నగర్ ನಗರ പുരം নগর પુર નગર
`;
