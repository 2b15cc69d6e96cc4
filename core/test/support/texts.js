/** Names and notes that a page, link, query or spreadsheet might take for something else. */
export const TEXT_STAYS_TEXT = [
  '<b>Raju</b> & Sons',
  '=1+1',
  'D\'Souza "Bakery"',
  '{{name}} $t(x) 100%',
  'श्री रामानंदाचार्य जी',
  'Anu 🙂',
];
