import fc from 'fast-check';
import { createTermCorrector } from './term-corrector';

function correctText(terms, text, language = 'en') {
  return createTermCorrector(terms.map(term => ({ term, soundsLike: null })))(
    text,
    language,
  );
}

describe('close matches', () => {
  test.each([
    ['Kwame Osei', "kwami o say's report", "Kwame Osei's report"],
    ['Kwame Osei', 'Ask Kwame Osay, please.', 'Ask Kwame Osei, please.'],
    ['Kwame Osei', 'Quame Osei’s desk', 'Kwame Osei’s desk'],
    ['Émile', 'emile is here', 'Émile is here'],
    ['Kathryn', 'ask Katherine', 'ask Kathryn'],
    ['Kubernetes', 'Cubernetes is down', 'Kubernetes is down'],
    ['Kubernetes', 'on cooper netties now', 'on Kubernetes now'],
    ['Sayleaf', 'open say leaf', 'open Sayleaf'],
    ['OpenAI', 'the open AI paper', 'the OpenAI paper'],
    ['Node.js', 'we use NodeJS', 'we use Node.js'],
    ["O'Brien", "call O'Brian", "call O'Brien"],
    ['Wojciechowski', 'Mr. Voiciechovsky', 'Mr. Wojciechowski'],
    ['Erik', "Eric'll do it", "Erik'll do it"],
    ['POL-358', 'see pol 358', 'see POL-358'],
  ])('%s is found in "%s"', (term, text, expected) => {
    expect(correctText([term], text)).toBe(expected);
  });

  test.each([
    ['de', 'Stephan', 'Frag Stefan danach.', 'Frag Stephan danach.'],
    ['fr', 'Émile', "le bureau d'Emile", "le bureau d'Émile"],
    ['es', 'Kwame Osei', 'Habla con Kwami Osey.', 'Habla con Kwame Osei.'],
    ['ru', 'Кирилл', 'Это сказал Кирил.', 'Это сказал Кирилл.'],
    ['zh', 'Kubernetes', '我们用Cubernetes部署', '我们用Kubernetes部署'],
    [null, 'Kwame Osei', "kwami o say's report", "Kwame Osei's report"],
  ])(
    'in language %s, %s is found in "%s"',
    (language, term, text, expected) => {
      expect(correctText([term], text, language)).toBe(expected);
    },
  );

  test('the longer of two overlapping terms is used', () => {
    expect(correctText(['Kwame', 'Kwame Osei'], 'Kwame o say left')).toBe(
      'Kwame Osei left',
    );
  });
});

describe('correct words', () => {
  test.each([
    ['Moulder', 'what was in that folder'],
    ['Marc', 'mark the date'],
    ['Will', 'we will see'],
    ['IT', 'it is late'],
    ['Munday', 'see you on Monday'],
    ['Paula', 'give Paul a call'],
    ['Adam', 'they built a dam'],
    ['Notable', 'I was not able to'],
    ['Maria', 'ask Mario'],
    ['Simon', 'ask Simone'],
    ['Martin', 'ask Marvin'],
    ['Tim Anderson', 'ask Tom Anderson'],
    ['Bryan', "call O'Brian"],
    ['Diddn', "I didn't go"],
    ['Nassa', 'she works at NASA'],
    ['Osei', 'the Oseis are here'],
    ['POL-358', 'see POL-359'],
    ['Kwame Osei', 'I met Kwami. Oh, say hello.'],
    ['Kwame', 'write to kwame@example.com'],
  ])('%s leaves "%s" unchanged', (term, text) => {
    expect(correctText([term], text)).toBe(text);
  });

  test.each([
    ['de', 'Tysch', 'Der Tisch ist frei.'],
    ['de', 'Okonkwo', 'Das ist Okonkwos Bericht.'],
    ['fr', 'Boulanger', 'chez le boulanger'],
    ['es', 'Kasa', 'Casa grande, la casa azul.'],
    ['cs', 'Marie', 'Dej to Marii.'],
    ['pl', 'Kowalski', 'To pani Kowalska.'],
    ['ru', 'Александр', 'Спроси Александра.'],
    ['ar', 'علي', 'الكتاب على الطاولة'],
    ['zh', '张伟', '这张纸很伟大'],
  ])('in language %s, %s leaves "%s" unchanged', (language, term, text) => {
    expect(correctText([term], text, language)).toBe(text);
  });

  test('similar terms do not replace each other', () => {
    const text = 'ask Rene, René, Erik and Eric';
    expect(correctText(['René', 'Rene', 'Eric', 'Erik'], text)).toBe(text);
  });
});

describe('hints', () => {
  test.each([
    ['Siobhán', 'shiv on', 'ask Shivon', 'ask Siobhán'],
    ['Siobhán', 'shiv on', "shiv on's turn", "Siobhán's turn"],
    ['Siobhán', 'shiv on', 'ask Chivon', 'ask Siobhán'],
    ['Niamh', 'neeve, knee of', 'ask knee of', 'ask Niamh'],
    ['Nguyen', 'win', 'ask win', 'ask Nguyen'],
    [
      'Marc',
      'Mark',
      'Mark it and ask Mark to mark it',
      'Mark it and ask Marc to mark it',
    ],
    ['Donn', 'don', "don't ask don", "don't ask Donn"],
    ['张伟', '章伟', '请章伟发言', '请张伟发言'],
    ['C++', 'see plus plus', 'in see plus plus', 'in C++'],
    ['$&', 'dollar and', 'type dollar and here', 'type $& here'],
    ['Kwame Osei', 'Kwame', 'ask Kwame Osei', 'ask Kwame Osei'],
  ])('%s, sounds like "%s", in "%s"', (term, soundsLike, text, expected) => {
    expect(createTermCorrector([{ term, soundsLike }])(text, 'en')).toBe(
      expected,
    );
  });
});

describe('terms with symbols', () => {
  const terms = ['C++', '$&', 'a.b', '.NET', 'AT&T'];

  test('do not match their letters alone', () => {
    const text = 'plan C is a b or axb on the net at T';
    expect(correctText(terms, text)).toBe(text);
  });

  test('match in another case', () => {
    expect(correctText(terms, 'c++ and .net at at&t')).toBe(
      'C++ and .NET at AT&T',
    );
  });
});

describe('properties', () => {
  test('any term, spelled correctly, stays unchanged', () => {
    fc.assert(
      fc.property(
        fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })),
        term => {
          expect(correctText([term], `(${term})`)).toBe(`(${term})`);
        },
      ),
    );
  });

  test('text around a match is kept', () => {
    const correctTerms = createTermCorrector([
      { term: 'Kwame Osei', soundsLike: null },
    ]);
    const anyText = fc.string({ unit: 'grapheme' });
    fc.assert(
      fc.property(anyText, anyText, (prefix, suffix) => {
        expect(correctTerms(`${prefix}, kwami o say, ${suffix}`, 'en')).toBe(
          `${prefix}, Kwame Osei, ${suffix}`,
        );
      }),
    );
  });
});
