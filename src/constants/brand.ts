/** The mark, in a 100 × 100 box: an open book resting on a treatment plinth. */
export const MARK_PATHS = [
  { fill: '#ffffff', d: 'M48 53c-7-5-15-7-24-6.5V24c9-.5 17 1.5 24 7z' },
  { fill: '#86d3f7', d: 'M52 53c7-5 15-7 24-6.5V24c-9-.5-17 1.5-24 7z' },
  {
    fill: '#ffffff',
    d: 'M21 57h58a4.5 4.5 0 0 1 0 9h-8v10a3.5 3.5 0 0 1-7 0V66H36v10a3.5 3.5 0 0 1-7 0V66h-8a4.5 4.5 0 0 1 0-9z',
  },
];
