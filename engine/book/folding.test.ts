import { foldForSearch } from './folding';

test.each([
  ['ＡＢｃ１２　', 'abc12 '],
  ['ÉTÉ', 'e\u0301te\u0301'],
  ['ｶﾞﾗｽ', 'がらす'],
  ['ウ゛ァイオリン', 'ゔあいおりん'],
  ['は\u309aん', 'パン'],
  ['ちょっと', 'ちよつと'],
  ['ヰタ、こゑ', 'いた、こえ'],
  ['すゝき、いすゞ、ハヽヽ、ばゝ、ぶゞ', 'すすき、いすず、ははは、ばば、ぶぶ'],
  ['舊國鐵の驛', '旧国鉄の駅'],
  ['一囘飮む', '一回飲む'],
  ['辯辨瓣', '弁弁弁'],
  ['\ufa19\ufa45', '神海'],
  ['辻\u{e0100}', '辻'],
  ['㍻', '平成'],
  ['あ〜', 'あ～'],
])('%s is the same as %s', (one, other) => expect(foldForSearch(one)).toBe(foldForSearch(other)));

test.each([
  ['はん', 'ばん'],
  ['ばん', 'ぱん'],
  ['すゝ', 'すず'],
  ['山ゝ', '山山'],
  ['𠮟', '𠮷'],
])('%s differs from %s', (one, other) => expect(foldForSearch(one)).not.toBe(foldForSearch(other)));
