// No list holds people's names: a name is known by where it stands and by what it is not.

export const TITLES = `
  mr mrs ms miss mx master dr prof adv advocate er ca capt col maj lt major rev fr sr shri shree sri
  sh smt shrimati srimati sushri km kum thiru tmt selvi md mohd pt late brig gen cdr wg sqn ldr sgt
  hav nk sep subedar pandit sardar retd sub nb cmde flt insp engg
  sau haji
  श्री श्रीमती श्रीमान सुश्री कु सौ डॉ डा पं
`;

/** What follows one of these is a relative or a host, and goes to the address lines. */
export const RELATIONS = `
  s o, d o, w o, c o, h o, r o, son of, daughter of, wife of, care of, father, fathers, husband, husbands
  attn, kind attn, prop, proprietor, pita, pati, patni, putra, putri, suputra, suputri
  पुत्र, पुत्री, सुपुत्र, सुपुत्री, पत्नी, पिता, पति, आत्मज, द्वारा, मार्फत, केयर ऑफ
`;

/** The last word of a firm's name. */
export const SHOP_WORDS = `
  store stores traders trading enterprise enterprises agency agencies boutique collection
  collections creations creation fashion fashions textiles textile garments fabrics silks sarees
  handlooms handicrafts tailors jewellers jewelers emporium mart supermarket medicals medical
  medicos pharmacy electronics electricals hardware furniture footwear opticals stationers sweets
  bakery bakers foods studio salon parlour motors automobiles industries works exports solutions
  services technologies associates brothers bros sons company co corporation ltd limited llp bhandar
  point gallery designs cafe kitchen bakes caterers crafts arts decor couture prints organics
  naturals academy classes nursery travels labs distributors suppliers printers publishers chemist
  chemists optics dairy mills jewels jewellery cosmetics apparels clothing bookstore bookshop
  florist telecom mobiles computers systems trust foundation accessories hosiery furnishings readymades
  novelties provisions appliances spares tyres plastics ceramics paints timbers steels engineering
  infotech communications opticians photography matchings dresses wear vastralaya
  स्टोर स्टोर्स ट्रेडर्स भंडार एजेंसी एंटरप्राइजेज ज्वेलर्स वस्त्रालय मेडिकल संस ब्रदर्स
`;

/** "Send it to my sister Asha Rao", "this is Asha Rao". */
export const WORDS_BEFORE_NAME = `
  am im is its myself self regards contact
  sister brother mother mom father dad wife husband son daughter friend cousin aunt uncle law
  behen behan dost beti beta mummy papa मैं बहन भाई बेटी बेटे दोस्त
`;

/** "Asha Rao here", "Asha Rao ko bhej do". */
export const WORDS_AFTER_NAME = 'here this ko ke hu hun hoon bol को के हूं बोल';

/** Words that often come straight after the name of a neighbourhood or a village. */
export const WORDS_AFTER_PLACE = `
  sector sec phase block pocket ward gali lane street tower wing post po ps via tehsil teh taluk
  taluka tal district tk tq dist distt dt moh
  सेक्टर वार्ड गली पोस्ट तहसील जिला
`;

/** The last word of a firm's name when its trade comes first: "Book Depot", but not "Bus Depot". */
export const PREMISES_WORDS = `
  centre center house depot shop shoppe corner palace clinic world hub zone सेंटर हाउस डिपो
`;

/** Trades, beside the goods that people order. */
export const TRADE_WORDS = `
  cloth book shoe mobile computer xerox photo music fancy matching beauty dental eye coaching kirana
  sweet cycle auto tyre seed bangle watch sports stationery service मोबाइल कपड़ा बुक
`;

/** What a customer calls the seller, just before giving a name. */
export const FORMS_OF_ADDRESS = `
  ji sir bro sis bhai didi di dii akka chechi chetta aapi tai aunty uncle जी सर भाई दीदी
`;

/** "Send it to Asha Rao" names the receiver, and "paid to Asha Rao" does not. */
export const SENDING_WORDS = `
  send sending ship shipped deliver delivered delivery dispatch courier post parcel gift address
  addressed go
`;
