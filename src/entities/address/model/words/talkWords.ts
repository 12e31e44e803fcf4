/** Words of conversation that are part of no name and no address. */
export const TALK_WORDS = `
  hi hii hello helo hlo hlw hellow hey heyy namaste namaskar namaskaram namaskara vanakkam pranam
  assalamualaikum assalamu alaikum walaikum gm gud dear mam maam madam please pls plz plzz plss pl
  pleas kindly thanks thank thanku thankyou thanx thx thnx thnks tysm regards sorry ok okk okay okie
  oky yes yeah yep hmm sure noted oops btw fyi asap my mine myself im iam ive id we our you your
  yours ur youre he she her his him they them their it its this that thats these those here heres
  there what whats when where which who why how is are was were been being has have had having does
  did dont doesnt didnt not cant cannot wont isnt can could would should shall must send sent
  sending snd ship shipped shipping dispatch dispatched despatch deliver delivered delivery share
  shared sharing want wanted need needed needs require required order ordered ordering orders pay
  paid payment payments prepaid cod transferred transaction screenshot gpay paytm phonepe upi utr
  confirm confirmed confirmation check checked tell told inform informed update updated reply let
  know receive received reach reached reaches arrive come coming came leave give gave given take
  keep get got make made use try call called calling msg message messages whatsapp forwarded deleted
  edited omitted attached fill filled mention mentioned provide write written copy paste ignore
  change changed edit remove cancel return exchange refund replace tracking parcel package packed
  packing wrap booked available possible urgent urgently immediately soon quickly today tomorrow
  tmrw yesterday tonight already again also just only same wrong correct mistake done details
  instructions mandatory compulsory following below because but if otherwise else anytime stay
  staying live living lives shifted moved interested liked loved waiting forgot remember think buy
  bought purchase shopping discount charges qty pcs amount rupees typing unboxing email instagram
  bhej bhejo bhejna bhejiye bhejiyega bhejdo bhejde bhejdena bheje bhejen bheja bhejni bhejenge
  bhijwa karo karna kardo kardi kardiya karke kare karein kariye kijiye kijiyega kiya kro krna krdo
  dena dijiye dijiyega dedo lena lijiye likh likho likhe likhna batao bata batana bataiye dekh dekho
  chahiye chaiye milega milegi aayega ayega jayega jaega hoga hogi hogaya pahunch hai hain hoon hun
  hu tha thi rahe mera meri mere mujhe hum hamara humara aap aapka aapko apka apna apne yeh ye yahi
  yaha yahan isko iska ispe isi uska unka kya kab kaise kitna kitne kahan kyu nahi nahin nhi haan
  theek thik accha acha achha jaldi aaj bhaiya bhaiyya bhaisahab shukriya dhanyawad dhanyavad
  dhanyavaad kripya kripaya paise paisa rupaye pehle baad warna lekin sirf zaroor jarur galat
  contact sry tqs tqsm thnq thnku thankq thanq tnx thks pleasee okey sends sendme dispatching delivering requesting request
  requested advise suggest prefer preferred preferably expecting expected expect getting going
  giving taking looking asking wondering trying hoping leaving travelling wanna gonna havent hasnt
  wasnt couldnt wouldnt shouldnt shes hes theyre weve youll lets something anything nothing
  everything whenever whether however although unless since while ensure verify acknowledge
  bhejdijiye bhejdiya bhejwa bhejiyo bhj bhjna bhjdo bhejoge bhejogi karwa karva kardena krdena
  karunga karungi karega karoge dunga dungi dega degi denge dijie dijiyee lagega lagenge chalega
  sakte sakta sakti milna aana ayegi aayegi jayegi pahuncha pohoch maine mene humne hume hamein
  mujhko muje tumhara aapke aapki apko apke apki uski uske unki unke iske iski isme usme kaha kyun
  kyunki kaun jaise pasand zaruri jaruri turant jldi yhi rha rhi rhe pathva pathwa pathav aahe ahe
  majha maza mokli moklo mokalo aapjo che chhe anuppunga anupunga pannunga pampandi cheyandi kalisi
  ayakkamo pathiye nomoshkar namaskaar salaam adaab nandri nanni dhonnobad namah namaha omg yay lol
  haha hehe wow idk ikr tbh umm ohh ohk okies yup yess nope heya hiya hola cuz coz bcoz tho ty pfa
  pfb nvm thankful grateful appreciate apologies jazakallah inshallah mashallah
  नमस्ते नमस्कार प्रणाम हेलो हैलो हाय धन्यवाद शुक्रिया आभार थैंक्स कृपया प्लीज मैडम मैम भैया महोदय
  भेज भेजो भेजना भेजें भेजे भेजिए भेजिये भेजिएगा भेजा भिजवा करो करना करें करे करके कीजिए कीजिये किया
  देना दें दीजिए दीजिये दीजिएगा दिया दिए लिखें लिखो लिख भरें भरकर बताएं बताओ बता बताइए चाहिए मिलेगा
  आएगा जाएगा होगा है हैं हूं था थी रहा रही रहे मेरा मेरी मेरे मुझे मैं मैंने हम हमारा हमें आप आपका
  आपको अपना यह ये यही यहां इस इसे इसी क्या कब कैसे कितना कितने नहीं हां ठीक अच्छा जल्दी अभी आज पहले
  बाद लेकिन सिर्फ जरूर गलत सही पते सीओडी पार्सल ऑर्डर आर्डर पेमेंट भुगतान पैसे रुपये रुपए डिलीवरी
  कूरियर कॉल सामान जानकारी विवरण पाठवा आहे माझा करिए करिये करवा देंगे दूंगा दूंगी होगी मिलेगी आएगी
  जाएगी पहुंचा पहुंच सकते सकता सकती लगेगा चाहिये आपके आपकी अपने उनका उसका इसका इसको क्यों कहां तुरंत
  जरूरी पसंद लिखना लिखिए शीघ्र कष्ट निवेदन भवदीय सादर नमः
  வணக்கம் நன்றி அனுப்புங்க అండి నమస్తే నమస్కారం ధన్యవాదాలు పంపండి ನಮಸ್ಕಾರ ಧನ್ಯವಾದ ಕಳುಹಿಸಿ നമസ്കാരം
  നന്ദി নমস্কার ধন্যবাদ পাঠিয়ে પાર્સલ નમસ્તે આભાર મોકલો ਧੰਨਵਾਦ ਭੇਜ ନମସ୍କାର ଧନ୍ୟବାଦ
`;

/** Talk that is made of words which, one by one, could be a name or a place. */
export const SET_PHRASES = `
  good morning, good afternoon, good evening, good night, good day, i am, i will, i m, will be, no problem
  this side, google pay, phone pe, cash on, speed post, india post, by post, by courier, pick up
  at home, next week, next month, next time, last time, last seen, gift pack, order form, new address
  happy diwali, happy holi, happy new year, happy birthday, eid mubarak, god bless, no rush, no hurry
  ram ram, radhe radhe, radhe krishna ji, jai shri ram, jai shree ram, jai sri ram, jai siya ram
  jai shri krishna, jai shree krishna, jay shree krishna, jai shree shyam, jai mata di, jai jinendra
  jai hind, jai bhim, jay swaminarayan, jai swaminarayan, hare krishna, har har mahadev, om sai ram
  om namah shivay, sat sri akal, sat shri akal, sat sri akaal, as salam, khamma ghani, kem cho
  ho gaya, ho gayi, ho gya, kar diya, kar di, kar do, kr diya, ghar pe, ghar par
  राम राम, राधे राधे, जय श्री राम, जय श्री कृष्ण, जय श्री कृष्णा, जय श्री श्याम, जय माता दी, जय जिनेंद्र, जय जिनेन्द्र
  जय हिंद, हर हर महादेव, सत श्री अकाल, शुभ प्रभात, हो गया, हो गई, कर दो, कर दी, घर पर
  jai gurudev, jai jagannath, jay jagannath, jai mahakal, jai bholenath, jai hanuman, jay mataji, hari om ji
  shree ganeshay, shri ganeshay, श्री गणेशाय, blue dart, xpress bees
`;
