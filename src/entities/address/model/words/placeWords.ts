export const COUNTRY_NAMES = 'india, bharat, भारत, इंडिया';

export const STATE_WORDS = 'state rajya राज्य';

export const CITY_WORDS = 'city town shahar shehar शहर';

export const DISTRICT_WORDS = `
  district dist distt disst dt jila jilla zila zilla जिला जिल्हा जि जनपद
  மாவட்டம் జిల్లా ಜಿಲ್ಲೆ ജില്ല জেলা જિલ્લો ਜ਼ਿਲ੍ਹਾ ଜିଲ୍ଲା
`;

/** Words that stay with the town before them: "Thane West", "Ambala Cantt". */
export const TOWN_PARTS = `
  east west north south w e city cantt cantonment rural urban शहर कैंट
`;

/** Institutes that are named after their town, as in "IIT Madras". */
export const INSTITUTES = 'iit iiit nit iim aiims iiser nift bits';
