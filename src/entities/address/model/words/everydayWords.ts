/**
 * Ordinary words. They are chatter beside talk or on a line of their own, but
 * may be part of an address ("Good Luck Society"). A name with one is in doubt.
 */
export const EVERYDAY_WORDS = `
  i am pm me us be so all any some each every both other another one two three four five first
  second third last new old good great nice fine best better beautiful super awesome perfect welcome
  very much many lot too well really now then than later early late fast quick safe safely carefully
  properly before after till until by within once still yet always never ever about around out over
  under down back away morning afternoon evening night noon day days week weeks weekend weekdays
  month time hours monday tuesday wednesday thursday friday saturday sunday january february march
  july september october november december birthday wedding marriage anniversary function festival
  diwali surprise sir bro sis sister brother mother mom mum father dad parents wife husband son
  daughter friend cousin aunt aunty auntie uncle law family neighbour security guard watchman
  reception someone anyone nobody person people team guys everyone customer buyer seller owner boy
  self name address location map maps link pin pincode code phone mobile contact landline alternate
  mail form format note info information detail list photo pic pics picture image video voice status
  story reel page insta online offline default work working busy free extra full half total balance
  advance cash card money price rate cost bill invoice offer sale stock courier pack book booking
  item items product products quality damage damaged fragile handle care required optional important
  capital letters digit digits nil none unknown see saw seen look go going put find ask asked say
  said help hope like wait start open close closed drop pick collect hand ring bell accept accepted
  allowed add added save saved select selected type read unread reachable switched use using used
  placed place actually exactly maybe instead earlier previous usual per etc own right left side way
  thing didi dii bhabhi behen behan mummy papa beti beta dost ghar kal subah shaam raat baje shaadi
  shadi saman samaan maal wala wali wale bhi toh koi kuch sab bahut bohot thoda ek naya naye purana
  mil aa ja jaye liye saath sath bol baat agar jab phir fir bas mat wahi woh wo naam pata mai age
  pretty amazing excellent wonderful cute cool glad excited big little long short high low heavy
  light dark bright plain simple special regular normal express standard ready pending final latest
  current temporary official personal separate different similar single double few less least most
  enough such even ago ahead along among between during except through without upon into onto
  minutes hour year years date holiday holidays vacation trip party event occasion festive season
  greetings wishes congrats congratulations blessings cheers bye query question answer problem issue
  doubt reason option choice sample catalogue catalog brand model material fabric pattern weight
  length width stitching stitched unstitched handmade organic homemade fresh pure original wholesale
  retail bulk dealer reseller giveaway winner contest review feedback website app chat group channel
  profile account notification missed encrypted tap learn search typing cart checkout summary
  subtotal method mode estimated arriving proceed continue submit apply admin staff do co set royal
  golden silver referred recommended suggested mbbs bds bams llb mba phd com volte lte jio airtel
  delhivery dtdc ekart bluedart xpress xpressbees shiprocket shadowfax ecom surface registered
  undelivered receiver recipient returns google show stuff feel found bring brought carry hold move
  turn enter visit meet talk speak text ping knock follow lose lost fix enjoy wish worry hurry
  bother mind matter happen seem sound believe understand forget remind allow avoid include finish
  complete seal fold delay break broke broken fit wear wore went gone took knew thought felt kept
  met quite rather almost nearly probably definitely totally finally usually sometimes somewhere
  anywhere nowhere everywhere meanwhile anyway anyways though either neither whole entire tiny huge
  bad worse worst easy hard difficult slow tight loose empty alone sick asleep awake outside
  upstairs downstairs class exam lunch dinner breakfast meeting shift duty salary rain network
  signal battery kid child children roommate landlord colleague boss niece nephew grandmother
  grandfather doorbell lift stairs lock key secret gorgeous adorable stunning fantastic superb mob
  arre yaar dob rs inr amt value partner res resi gps gmap gmaps coordinates lat dropped
  सर दीदी भाभी बहन मम्मी पापा बेटी बेटे दोस्त घर कल सुबह शाम रात दिन बजे शादी वाला वाली वाले भी तो
  कोई कुछ सब बहुत एक नया नए पुराना मिल आ जाए लिए साथ बोल बात अगर फिर मत वही वह नाम पता फोन मोबाइल
  पिन लोकेशन नीचे फॉर्म
`;

/** What people order. With a number, these are an order and not a house. */
export const GOODS_WORDS = `
  saree sarees sari kurti kurtis kurta kurtas suit suits dress dresses dupatta dupattas lehenga
  blouse shirt shirts tshirt tshirts top tops jeans pants leggings nighty frock gown shawl stole
  bedsheet bedsheets bag bags shoes sandals earrings jhumka jhumkas necklace bangles bracelet chain
  watch soap soaps oil cream candle candles pickle cake books toy toys gift gifts hamper combo sets
  piece pieces pc pair pairs packet packets box boxes bottle bottles jar jars kg gms grams ml litre
  dozen metre meters size sizes xs xl xxl xxxl small medium large colour color colours shade design
  print printed cotton silk linen rayon georgette chiffon red blue green yellow pink black white
  maroon purple orange grey brown navy peach beige mustard anarkali palazzo salwar kaftan skirt
  jacket sweater hoodie scarf towel towels curtain curtains cushion cover covers purse clutch wallet
  pendant anklet rakhis perfume lipstick serum shampoo powder masala ghee chocolate chocolates
  cookies brownies laddu tea coffee mug mugs frame frames plants seeds
  साड़ी साड़ियां कुर्ती सूट दुपट्टा पीस किलो पैकेट साइज रंग
`;

/** Words that only join others. Left hanging at the edge of a line, they are dropped. */
export const JOINING_WORDS = `
  to at in on of for from with and or the an as ka ki ke ko se me mein pe par aur ya
  का की के को से में पर पे और या तक व एवं
`;

/** Words that are talk beside talk, and part of a name or a house number beside one. */
export const FILLER_WORDS = `
  a b c d e f g h j k l m n o p q r s t u v w x y z up will may de di diya kar kr ho na le lo ji
  bhai ben anna akka gaya gayi tak din abhi karen sahi raha rahi lovely
  जी भाई दो दे दी कर हो ना ले लो गया गई
`;
