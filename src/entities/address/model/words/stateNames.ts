/** Each state and union territory with its codes, Hindi name, old names and usual misspellings. */
export const STATE_NAMES: Record<string, string> = {
  'Andaman and Nicobar Islands':
    'AN, Andaman and Nicobar, Andaman, Andamans, अंडमान और निकोबार, अंडमान निकोबार, अंडमान और निकोबार द्वीपसमूह',
  'Andhra Pradesh': 'AP, Andhra, Andra Pradesh, आंध्र प्रदेश, आन्ध्र प्रदेश, ఆంధ్ర ప్రదేశ్',
  'Arunachal Pradesh': 'AR, Arunachal, अरुणाचल प्रदेश',
  Assam: 'AS, Asom, असम, आसाम, অসম',
  Bihar: 'BR, बिहार',
  Chandigarh: 'CH, चंडीगढ़, चण्डीगढ़',
  Chhattisgarh:
    'CG, CT, Chattisgarh, Chhatisgarh, Chatisgarh, Chattishgarh, छत्तीसगढ़, छ ग',
  'Dadra and Nagar Haveli and Daman and Diu':
    'DN, DD, DH, DNH, Dadra and Nagar Haveli, Daman and Diu, दादरा और नगर हवेली, दमन और दीव',
  Delhi: 'DL, New Delhi, NCT of Delhi, NCT Delhi, Dilli, दिल्ली, नई दिल्ली',
  Goa: 'GA, North Goa, South Goa, गोवा',
  Gujarat: 'GJ, Guj, Gujrat, Gujarath, गुजरात, ગુજરાત',
  Haryana: 'HR, Hry, Hariyana, Harayana, हरियाणा',
  'Himachal Pradesh': 'HP, Himachal, हिमाचल प्रदेश, हिमाचल, हि प्र',
  'Jammu and Kashmir': 'JK, J and K, Kashmir, जम्मू और कश्मीर, जम्मू कश्मीर',
  Jharkhand: 'JH, Jharkand, Jarkhand, झारखंड, झारखण्ड',
  Karnataka: 'KA, Karnatak, Karanataka, Karnatka, कर्नाटक, ಕರ್ನಾಟಕ',
  Kerala: 'KL, Keralam, Kerela, Kerla, केरल, കേരളം',
  Ladakh: 'LA, लद्दाख',
  Lakshadweep: 'LD, लक्षद्वीप',
  'Madhya Pradesh': 'MP, Madhya Pardesh, Madya Pradesh, मध्य प्रदेश, म प्र, एमपी',
  Maharashtra:
    'MH, Mah, Maharastra, Maharashtr, Maharasthra, Mahrashtra, महाराष्ट्र',
  Manipur: 'MN, मणिपुर',
  Meghalaya: 'ML, मेघालय',
  Mizoram: 'MZ, मिजोरम',
  Nagaland: 'NL, नागालैंड',
  Odisha: 'OD, OR, Orissa, Orisa, Odisa, Odissa, ओडिशा, ओड़िशा, उड़ीसा, ଓଡ଼ିଶା',
  Puducherry: 'PY, Pondicherry, Pondichery, Pondy, पुडुचेरी, पांडिचेरी',
  Punjab: 'PB, Panjab, पंजाब, ਪੰਜਾਬ',
  Rajasthan: 'RJ, Raj, राज, Rajastan, Rajsthan, Rajashthan, राजस्थान',
  Sikkim: 'SK, सिक्किम',
  'Tamil Nadu': 'TN, Tamil Nad, Tamil Naadu, Thamil Nadu, तमिल नाडु, தமிழ் நாடு',
  Telangana: 'TS, TG, Telengana, Telagana, Telanagana, Telangna, तेलंगाना, తెలంగాణ',
  Tripura: 'TR, त्रिपुरा',
  'Uttar Pradesh':
    'UP, Utter Pradesh, Uttar Pardesh, Utar Pradesh, उत्तर प्रदेश, उ प्र, यूपी',
  Uttarakhand:
    'UK, UA, Uttaranchal, Uttrakhand, Utarakhand, Uttarkhand, उत्तराखंड, उत्तराखण्ड, उत्तरांचल',
  'West Bengal':
    'WB, Bengal, W Bengal, West Bangal, Paschim Banga, पश्चिम बंगाल, পশ্চিমবঙ্গ',
};
