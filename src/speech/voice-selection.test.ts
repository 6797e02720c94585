import { selectVoice } from './voice-selection';

const voices = ['en-US', 'en-GB', 'de-DE', 'nb-NO', 'zh-HK', 'zh-CN'].map(
  language => ({ id: language, name: language, language }),
);

test.each([
  ['the chosen voice', { language: 'en', voiceId: 'en-US' }, 'en-US'],
  ["the system's accent", { language: 'en', voiceId: null }, 'en-GB'],
  [
    'the language over the chosen voice',
    { language: 'de', voiceId: 'en-US' },
    'de-DE',
  ],
  ['Bokmål for Norwegian', { language: 'no', voiceId: null }, 'nb-NO'],
  ['Mandarin for Chinese', { language: 'zh', voiceId: null }, 'zh-CN'],
])('selects %s', (_description, preferences, expectedId) => {
  expect(
    selectVoice(voices, { ...preferences, systemLocale: 'en-GB' }).id,
  ).toBe(expectedId);
});
