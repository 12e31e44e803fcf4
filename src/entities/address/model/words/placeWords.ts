export const COUNTRY_NAMES = 'india, bharat, भारत, इंडिया';

export const STATE_WORDS = 'state rajya राज्य';

export const CITY_WORDS = 'city town shahar shehar शहर';

export const DISTRICT_WORDS = `
  district dist distt disst dt jila jilla zila zilla जिला जिल्हा जि जनपद
  மாவட்டம் జిల్లా ಜಿಲ್ಲೆ ജില്ല জেলা જિલ્લો ਜ਼ਿਲ੍ਹਾ ଜିଲ୍ଲା
`;

/** Words that stay with the town after them: "New Panvel", "North Paravur". */
export const TOWN_PREFIXES = `
  new old navi greater sri shri shree mount north south east west न्यू नई नवी ग्रेटर श्री माउंट
`;

/** Words that stay with any town before them: "Thane West", "Paonta Sahib". */
export const TOWN_SIDES = `
  east west north south w e cantt cantonment rural urban sahib kalan khurd कैंट पूर्व पश्चिम साहिब
`;

/** Words that stay with a known town. After another name they make a neighbourhood. */
export const TOWN_PARTS = 'city town शहर सिटी';

/** Institutes that are named after their town, as in "IIT Madras". */
export const INSTITUTES = 'iit iiit nit iim aiims iiser nift bits';
