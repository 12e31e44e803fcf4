// Commas part the towns, and slashes part the names of one town.

/** Large cities. A PIN from another state beside one of these is in doubt. */
export const CITIES_BY_STATE: Record<string, string> = {
  'Andhra Pradesh':
    'Visakhapatnam/Vishakhapatnam/Vizag, Vijayawada, Guntur, Nellore, Tirupati',
  Assam: 'Guwahati/Gauhati/गुवाहाटी',
  Bihar: 'Patna/पटना, Muzaffarpur/मुजफ्फरपुर',
  Chhattisgarh: 'Bhilai/भिलाई',
  Delhi: `New Delhi/Delhi/N Delhi/Newdelhi/Dilli/दिल्ली/नई दिल्ली, East Delhi, West Delhi, North Delhi
    South Delhi, Central Delhi, South West Delhi, North West Delhi, North East Delhi, Old Delhi`,
  Gujarat: `Ahmedabad/Amdavad/Ahmadabad/अहमदाबाद, Surat/सूरत, Vadodara/Baroda/वडोदरा, Rajkot/राजकोट
    Bhavnagar, Jamnagar`,
  Haryana: 'Gurugram/Gurgaon/गुरुग्राम/गुड़गांव, Faridabad/फरीदाबाद, Panchkula/पंचकूला',
  'Himachal Pradesh': 'Shimla/शिमला',
  Jharkhand: 'Ranchi/रांची, Jamshedpur/जमशेदपुर, Dhanbad/धनबाद',
  Karnataka: `Bengaluru/Bangalore/Banglore/Bangaluru/Bengalore/Blr/बेंगलुरु/बैंगलोर, Mysuru/Mysore
    Mangaluru/Mangalore, Hubballi/Hubli, Dharwad, Belagavi/Belgaum`,
  Kerala:
    'Kochi/Cochin, Thiruvananthapuram/Trivandrum/Tvm, Kozhikode/Calicut, Thrissur/Trichur',
  'Madhya Pradesh':
    'Indore/इंदौर/इन्दौर, Bhopal/भोपाल, Gwalior/ग्वालियर, Jabalpur/जबलपुर, Ujjain/उज्जैन',
  Maharashtra: `Mumbai/Bombay/मुंबई/मुम्बई, Navi Mumbai/New Mumbai/नवी मुंबई, Thane/ठाणे, Pune/Poona/पुणे
    Nagpur/नागपुर/नागपूर, Nashik/Nasik/नाशिक/नासिक, Kolhapur/कोल्हापूर, Solapur/Sholapur/सोलापूर`,
  Odisha: 'Bhubaneswar/Bhubaneshwar/Bbsr/भुवनेश्वर, Cuttack, Rourkela',
  Punjab: 'Ludhiana/लुधियाना, Amritsar/अमृतसर, Jalandhar/जालंधर, Patiala/पटियाला',
  Rajasthan: 'Jaipur/जयपुर, Jodhpur/जोधपुर, Ajmer/अजमेर, Bikaner/बीकानेर',
  'Tamil Nadu': `Chennai/Madras/चेन्नई, Coimbatore/Kovai, Madurai, Tiruchirappalli/Tiruchirapalli/Trichy
    Tiruppur/Tirupur, Tirunelveli, Erode, Salem`,
  Telangana: 'Hyderabad/Hyd/हैदराबाद, Secunderabad, Warangal',
  'Uttar Pradesh': `Lucknow/लखनऊ, Kanpur/कानपुर, Varanasi/Banaras/वाराणसी/बनारस, Agra/आगरा, Meerut/मेरठ
    Prayagraj/Allahabad/प्रयागराज/इलाहाबाद, Noida/नोएडा, Greater Noida/ग्रेटर नोएडा, Aligarh/अलीगढ़
    Ghaziabad/गाजियाबाद, Gorakhpur/गोरखपुर, Bareilly/बरेली`,
  Uttarakhand: 'Dehradun/Dehra Dun/देहरादून',
  'West Bengal':
    'Kolkata/Calcutta/Kolkatta/Kol/कोलकाता, Howrah/हावड़ा, Siliguri, Asansol',
};

/** Towns that are known by name even when a message has no PIN. */
export const OTHER_TOWNS = `
  Agartala, Ahmednagar/Ahilyanagar, Aizawl, Akola, Alappuzha/Alleppey, Alwar/अलवर, Ambala/अंबाला, Amravati
  Anantapur, Aurangabad/Chhatrapati Sambhajinagar/Chhatrapati Sambhaji Nagar/Sambhajinagar/औरंगाबाद, Ayodhya/Faizabad/अयोध्या
  Azamgarh/आजमगढ़, Balasore, Ballari/Bellary, Bardhaman/Burdwan, Bathinda/Bhatinda, Berhampur
  Bhagalpur/भागलपुर, Bharatpur/भरतपुर, Bharuch, Bhilwara/भीलवाड़ा, Bhiwandi, Bhuj, Bilaspur/बिलासपुर
  Bokaro/Bokaro Steel City, Chandigarh/चंडीगढ़, Darbhanga/दरभंगा, Darjeeling, Davanagere/Davangere, Dhule
  Dibrugarh, Dimapur, Dindigul, Dombivli/Dombivali, Durg, Durgapur, Ernakulam, Gandhidham, Gangtok
  Haldwani/हल्द्वानी, Haridwar/हरिद्वार, Hisar/Hissar/हिसार, Hosur, Imphal, Itanagar, Jalgaon, Jammu/जम्मू
  Jhansi/झांसी, Jorhat, Junagadh, Kadapa/Cuddapah, Kakinada, Kalaburagi/Gulbarga, Kanchipuram
  Kannur/Cannanore, Karimnagar, Karnal/करनाल, Kharagpur, Kohima, Kollam/Quilon, Kota/कोटा, Kottayam, Kurnool
  Latur, Leh, Malappuram, Margao/Madgaon, Mathura/मथुरा, Mohali/SAS Nagar/मोहाली, Moradabad/मुरादाबाद
  Muzaffarnagar, Nagercoil, Nanded, Navsari, North Goa, South Goa, Palakkad/Palghat, Panaji/Panjim
  Panipat/पानीपत, Panvel, Pimpri Chinchwad, Port Blair/Sri Vijaya Puram, Puducherry/Pondicherry/Pondy, Raipur/रायपुर
  Rajahmundry/Rajamahendravaram, Ratlam/रतलाम, Ratnagiri, Rewa/रीवा, Rishikesh, Rohtak/रोहतक, Roorkee
  Saharanpur/सहारनपुर, Sambalpur, Sangli, Satara, Satna/सतना, Shillong, Shivamogga/Shimoga, Sikar/सीकर
  Silchar, Silvassa, Sonipat/Sonepat/सोनीपत, Srinagar/श्रीनगर, Thanjavur/Tanjore, Thoothukudi/Tuticorin
  Tumakuru/Tumkur, Udaipur/उदयपुर, Udupi, Ulhasnagar, Vapi, Vasai, Vellore, Vijayapura/Bijapur, Virar
`;

/** Towns whose PINs lie among a large city's, and that would pass for its neighbourhoods. */
export const SATELLITE_TOWNS = `
  Avadi, Barasat, Barrackpore, Baruipur, Chinchwad, Hanamkonda/Hanumakonda, Madhyamgram, Pimpri, Tambaram
`;

/** Towns whose names would pass for a street, or for a neighbourhood and its town. */
export const LONG_TOWN_NAMES = `
  Bodh Gaya, Jajpur Road, Kolar Gold Fields, Lakhimpur Kheri, Mira Bhayandar, Mira Road, Vasai Virar
`;
