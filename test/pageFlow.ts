import * as fc from 'fast-check';

const line = fc.oneof(
  { weight: 5, arbitrary: fc.integer({ min: 1, max: 60 }).map((length) => 'あ'.repeat(length)) },
  { weight: 7, arbitrary: fc.constantFrom('', '', '　') },
  {
    weight: 2,
    arbitrary: fc.constantFrom('［＃改ページ］', '［＃改段］', '［＃改見開き］', '［＃改丁］', '［＃改丁］'),
  },
  { weight: 2, arbitrary: fc.constantFrom('［＃（medium.png）入る］', '［＃（huge.png）入る］') },
  { weight: 2, arbitrary: fc.constant('章［＃「章」は中見出し］') },
  fc.constant('図［＃「図」はキャプション］'),
);

/** The lines of a text that is dense in all that decides where a page ends. */
export const pageFlow = fc.array(line, { minLength: 1, maxLength: 40, size: 'max' });
