import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { searchByName } from '../src/search.js';
import { tidyText } from '../src/text.js';
import { SPELLINGS } from './support/names.js';

const named = (names) => names.map((name) => ({ name, phone: null }));
const found = (query, names) => searchByName(named(names), query).map((item) => item.name);

const FINDS = [
  ['ramesh', 'Ramesh Traders'],
  ['TRAD', 'Ramesh Traders'],
  ['traders ramesh', 'Ramesh Traders'],
  ['ramesh', 'रमेश'],
  ['ramesh', 'રમેશ'],
  ['ramesh', 'ரமேஷ்'],
  ['ramesh', 'రమేష్'],
  ['रमेश', 'Ramesh Traders'],
  ['puja', 'Pooja'],
  ['laxmi', 'Lakshmi'],
  ['deepak', 'दीपक'],
  ['  Ramesh,  trad. ', 'Ramesh Traders'],
  ['ramlal', 'Ram Lal'],
  ['ram lal', 'Ramlal'],
  ['kumar', 'राजकुमार'],
  ['bhai', 'રમેશભાઈ'],
  ['dsouza', "D'Souza"],
  ['d’souza', "D'Souza"],
  ['jose', 'José'],
  ['raman', 'இராமன்'],
  ['amruta', 'अमृता'],
  ['अमृता', 'Amruta'],
  ['204', 'फ्लैट २०४'],
  ['२०४', 'Flat B-204'],
  ['atta 5kg', 'आटा 5 kg'],
  ['🙂', 'Anu 🙂'],
  ['عمران', 'عمران خان'],
  ['&', 'Raju & Sons'],
];

const SKIPS = [
  ['ramesh', 'Suresh'],
  ['ramesh', 'सुरेश'],
  ['pooja', 'Deepak'],
  ['.*', 'Ramesh Traders'],
  ['(', 'Ramesh Traders'],
  ['ramesh stores', 'Ramesh Traders'],
  ['ram', 'Reema'],
  ['ram', 'रोमा'],
  ['raj', 'ரோஜா'],
  ['राम', 'रमेश'],
  ['par', 'प्रकाश'],
  ['pri', 'Parimal'],
  ['sam', 'संजय'],
  ['uma', 'Anil Kumar'],
  ['mohan', 'Mohini'],
  ['anil', 'Sunil'],
  ['gita', 'Kavita'],
];

describe('searching by name', () => {
  for (const [query, name] of FINDS) {
    it(`${query} finds ${name}`, () => assert.deepEqual(found(query, [name]), [name]));
  }
  for (const [query, name] of SKIPS) {
    it(`${query} skips ${name}`, () => assert.deepEqual(found(query, [name]), []));
  }

  it('keeps a name in view through every keystroke of it', () => {
    const journeys = { ramesh: 'ரமேஷ்', deepak: 'दीपक', pooja: 'పూజ', chetan: 'ચેતન', रमेश: 'Ramesh' };
    for (const [typed, name] of Object.entries(journeys)) {
      for (let length = 1; length <= typed.length; length += 1) {
        assert.deepEqual(found(typed.slice(0, length), [name]), [name], typed.slice(0, length));
      }
    }
  });

  it('puts closer matches first', () => {
    const closestFirst = ['Ram', 'Ram Lal', 'Ramesh', 'राम', 'रमेश', 'Sitaram'];
    assert.deepEqual(found('ram', [...closestFirst].reverse()), closestFirst);
  });

  it('keeps the order of equally close matches, and of everything for an empty query', () => {
    const names = ['Ramu', 'Ramesh', 'Raman'];
    assert.deepEqual(found('ram', names), names);
    assert.deepEqual(found('  ', names), names);
  });

  it('reads the text and digits that the caller names', () => {
    const product = { label: 'Sugar', hsn: '1701' };
    const fields = { textOf: (item) => item.label, digitsOf: (item) => item.hsn };
    assert.deepEqual(searchByName([product], 'sug 1701', fields), [product]);
  });
});

describe('the list of spellings', () => {
  const everyone = SPELLINGS.flatMap((row) => row.map((name) => ({ name, row })));
  const searches = everyone.map((typed) => ({ typed, hits: searchByName(everyone, typed.name) }));
  const count = (countIn) => searches.reduce((sum, search) => sum + countIn(search), 0);
  const rightHits = count(({ typed, hits }) => hits.filter((hit) => hit.row === typed.row).length);

  it('finds at least 98% of the other spellings of each name', () => {
    const others = count(({ typed }) => typed.row.length - 1);
    assert.ok((rightHits - everyone.length) / others >= 0.98);
  });

  it('gives under 2% false hits', () => {
    assert.ok(rightHits / count(({ hits }) => hits.length) > 0.98);
  });

  it('always gives the very spelling first', () => {
    for (const { typed, hits } of searches) assert.equal(hits[0].name, typed.name);
  });
});

describe('searching by phone', () => {
  const ramesh = { name: 'Ramesh', phone: '9876543210' };
  const customers = [{ name: 'Anu', phone: null }, { name: 'Suresh', phone: '9123400555' }, ramesh];
  const queries = ['3210', '654', '98765 43210', '+91 98765-43210', '+91 98', '098765', '९८७६५'];

  for (const query of [...queries, '919876543210', '0091 98765', '௩௨௧௦', 'ram 3210']) {
    it(`${query} finds one`, () => assert.deepEqual(searchByName(customers, query), [ramesh]));
  }

  it('takes 91 and 0 as digits of the number too', () => {
    assert.deepEqual(searchByName(customers, '9123400'), [customers[1]]);
    assert.deepEqual(searchByName(customers, '0555'), [customers[1]]);
  });

  it('needs both the name and the digits when both are typed', () => {
    assert.deepEqual(searchByName(customers, 'suresh 3210'), []);
  });
});

it('finds any name by its own text, whatever it holds', () => {
  const letters = fc.constantFrom(...'aekrhxX्ािंरकஇர்ு\\^$.*+?()[]{}|/-5५ 🙂İ');
  const anyText = fc.oneof(fc.string({ unit: letters }), fc.string({ unit: 'grapheme' }));
  fc.assert(
    fc.property(anyText.map(tidyText), (name) => found(name, [name]).length === 1),
    { seed: 3, numRuns: 500 },
  );
});

it('finds a name with its spaces and dots typed or left out', () => {
  for (const [query, name] of [
    ['sharma ji', 'Sharmaji'],
    ['rk', 'R.K. Traders'],
    ['r k', 'RK Traders'],
  ]) {
    assert.deepEqual(searchByName([{ name }, { name: 'Suresh' }], query), [{ name }], query);
  }
});
