export const RAVI_MESSAGE =
  'Ravi Kumar\nFlat 2, MG Road\nPune 411001\n98765 43210';
export const SUNITA_MESSAGE =
  'सुनीता चौहान\nमकान नं 45, शास्त्री नगर\nजोधपुर 342003\n9829145736';
export const TWO_PINS_MESSAGE =
  'Ravi Kumar\nFlat 2, MG Road\n411001 or 560001\n98765 43210';
